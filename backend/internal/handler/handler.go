// Package handler maps HTTP requests to the service: middleware and a thin file per resource.
package handler

import (
	"net/http"

	"mainstay/internal/api"
	"mainstay/internal/service"
)

type handler struct {
	api.ServerInterface
	service *service.Service
}

// New returns the API's routes behind its middleware.
func New(service *service.Service) http.Handler {
	return api.Handler(&handler{service: service})
}
