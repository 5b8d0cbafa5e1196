package signing_test

import (
	"encoding/json"
	"os"
	"testing"

	"mainstay/dev/hub/signing"
)

func TestKey_MatchesTheSharedVectors(t *testing.T) {
	var file struct {
		Vectors []struct {
			Name, SigningKey string
			Request          struct {
				Method, Path, Body, Signature string
				Timestamp                     json.Number
			}
			Response struct {
				Status          int
				Body, Signature string
			}
		}
	}
	content, err := os.ReadFile("../../../api/signing-vectors.json")
	if err != nil {
		t.Fatal(err)
	}
	if err := json.Unmarshal(content, &file); err != nil || len(file.Vectors) == 0 {
		t.Fatalf("decode vectors: count=%d: %v", len(file.Vectors), err)
	}
	for _, vector := range file.Vectors {
		t.Run(vector.Name, func(t *testing.T) {
			key, err := signing.ParseKey(vector.SigningKey)
			if err != nil {
				t.Fatal(err)
			}
			request, response := vector.Request, vector.Response
			actual := [2]string{
				key.SignRequest(request.Method, request.Path, request.Timestamp.String(), []byte(request.Body)),
				key.SignResponse(request.Signature, response.Status, []byte(response.Body)),
			}
			if expected := [2]string{request.Signature, response.Signature}; actual != expected {
				t.Errorf("actual %v, expected %v", actual, expected)
			}
		})
	}
}
