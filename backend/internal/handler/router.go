package handler

import (
	"net/http"
	"strings"

	"mainstay/internal/api"
	"mainstay/internal/httpjson"
	"mainstay/internal/protocol"
)

const fallbackPattern = "/"

var routeMethods = []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete}

// router puts the middleware in front of each generated route, so it runs before parameters are parsed.
type router struct {
	*http.ServeMux
	handler *handler
	classes routeClasses
}

func newRouter(h *handler, maxLongPolls int) *router {
	router := &router{ServeMux: http.NewServeMux(), handler: h, classes: newRouteClasses(h, maxLongPolls)}
	router.Handle(fallbackPattern, h.observeRequests(router.classes.public, router.refuseUnknownRoute))
	return router
}

func (router *router) HandleFunc(pattern string, route func(http.ResponseWriter, *http.Request)) {
	h, class := router.handler, router.classes.getClass(pattern)
	router.Handle(pattern, h.observeRequests(class, h.recoverPanics(h.admitRequests(class, route))))
}

// refuseUnknownRoute replaces ServeMux's plain-text 404 and 405.
func (router *router) refuseUnknownRoute(w http.ResponseWriter, r *http.Request) {
	var allowedMethods []string
	for _, method := range routeMethods {
		if _, pattern := router.Handler(&http.Request{Method: method, URL: r.URL}); pattern != fallbackPattern {
			allowedMethods = append(allowedMethods, method)
		}
	}
	if len(allowedMethods) == 0 {
		httpjson.WriteError(w, protocol.NewError(api.ErrorCodeNotFound, "no route has the path %.200q", r.URL.Path))
		return
	}
	allowHeader := strings.Join(allowedMethods, ", ")
	w.Header().Set("Allow", allowHeader)
	httpjson.WriteError(w, protocol.NewError(api.ErrorCodeMethodNotAllowed, "method must be %s, got %.20q", allowHeader, r.Method))
}
