package handler

import (
	"net/http"
	"slices"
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
	if strings.HasPrefix(pattern, "GET /hubs/") {
		route = ignoreEmptyParameters(route)
	}
	router.Handle(pattern, h.observeRequests(class, h.recoverPanics(h.admitRequests(class, route))))
}

// ignoreEmptyParameters makes `?from=` equal to an absent parameter. The generated code reads it as a value.
func ignoreEmptyParameters(next http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		parameters := slices.DeleteFunc(strings.Split(r.URL.RawQuery, "&"), func(parameter string) bool {
			_, value, _ := strings.Cut(parameter, "=")
			return value == ""
		})
		r.URL.RawQuery = strings.Join(parameters, "&")
		next(w, r)
	}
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
	httpjson.WriteError(
		w,
		protocol.NewError(api.ErrorCodeMethodNotAllowed, "method must be %s, got %.20q", allowHeader, r.Method),
	)
}
