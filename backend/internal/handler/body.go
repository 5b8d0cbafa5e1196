package handler

import (
	"net/http"

	"mainstay/internal/httpjson"
)

// respondToBody decodes the request's body, passes it to call and responds with the result.
func respondToBody[Body any](
	h *handler,
	w http.ResponseWriter,
	r *http.Request,
	statusCode int,
	call func(Body) (any, error),
) {
	body, err := httpjson.DecodeBody[Body](w, r)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	value, err := call(body)
	h.writeResult(w, r, statusCode, value, err)
}

// acceptBody decodes the request's body, passes it to call and responds with 204.
func acceptBody[Body any](h *handler, w http.ResponseWriter, r *http.Request, call func(Body) error) {
	body, err := httpjson.DecodeBody[Body](w, r)
	if err == nil {
		err = call(body)
	}
	h.writeEmptyResult(w, r, err)
}
