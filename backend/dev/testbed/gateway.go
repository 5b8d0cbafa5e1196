package testbed

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"strconv"
	"sync"
	"sync/atomic"
	"time"

	"mainstay/internal/push"
)

// PushOutcome is what the gateway did with a push.
type PushOutcome string

const (
	// PushAccepted reached the phone, and the gateway said so.
	PushAccepted PushOutcome = "accepted"
	// PushFailed did not reach the phone, and the gateway said so.
	PushFailed PushOutcome = "failed"
	// PushUnanswered got no response, so the sender cannot know whether it reached the phone.
	PushUnanswered PushOutcome = "unanswered"
)

// Push is one request to the gateway.
type Push struct {
	Token        string
	Data         push.Data
	ReplicaIndex int
	ReceivedAt   time.Time
	Outcome      PushOutcome
}

// Gateway speaks gorush's POST /api/push and records each request.
type Gateway struct {
	// IsHanging takes precedence over IsFailing.
	IsHanging, IsFailing atomic.Bool

	server *httptest.Server
	mutex  sync.Mutex
	pushes []Push
}

func startGateway() *Gateway {
	gateway := &Gateway{}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /{replicaIndex}/api/push", gateway.handlePush)
	gateway.server = httptest.NewServer(mux)
	return gateway
}

// ListPushes returns the requests so far, oldest first.
func (g *Gateway) ListPushes() []Push {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.pushes)
}

func (g *Gateway) getURL(replicaIndex int) string {
	return fmt.Sprintf("%s/%d/api/push", g.server.URL, replicaIndex)
}

func (g *Gateway) close() error {
	g.server.Close()
	return nil
}

func (g *Gateway) handlePush(w http.ResponseWriter, r *http.Request) {
	var request struct {
		Notifications []struct {
			Tokens []string
			Data   push.Data
		}
	}
	// The request's context ends with its connection only once the body is read to the end.
	body, err := io.ReadAll(r.Body)
	if err != nil || json.Unmarshal(body, &request) != nil || len(request.Notifications) != 1 ||
		len(request.Notifications[0].Tokens) != 1 {
		http.Error(w, "body must hold one notification with one token", http.StatusBadRequest)
		return
	}
	received := Push{
		Token:   request.Notifications[0].Tokens[0],
		Data:    request.Notifications[0].Data,
		Outcome: g.getOutcome(),
	}
	received.ReplicaIndex, _ = strconv.Atoi(r.PathValue("replicaIndex"))
	pushCount := g.recordPush(received)

	switch {
	case received.Outcome == PushUnanswered:
		<-r.Context().Done()
	case received.Outcome == PushAccepted:
		fmt.Fprint(w, `{"success":"ok","counts":1,"logs":[]}`)
	case pushCount%2 == 0:
		// gorush reports a failure of APNs or FCM with status 200.
		fmt.Fprint(w, `{"success":"ok","counts":1,"logs":[{"type":"failed-push","error":"ServiceUnavailable"}]}`)
	default:
		http.Error(w, "gateway is unavailable", http.StatusBadGateway)
	}
}

func (g *Gateway) getOutcome() PushOutcome {
	switch {
	case g.IsHanging.Load():
		return PushUnanswered
	case g.IsFailing.Load():
		return PushFailed
	default:
		return PushAccepted
	}
}

func (g *Gateway) recordPush(received Push) (pushCount int) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	received.ReceivedAt = time.Now()
	g.pushes = append(g.pushes, received)
	return len(g.pushes)
}
