package simulation

import (
	"context"
	"net/http"
	"sync"

	"golang.org/x/crypto/bcrypt"

	"mainstay/internal/handler"
	"mainstay/internal/service"
)

// jwtSecret is fixed so that sessions outlive a restart of the dev server.
const jwtSecret = "mainstay-development-only-jwt-secret"

// server is one run of the server process.
type server struct {
	service *service.Service
	handler http.Handler
	stop    func()
}

// StartServer replaces the server with a new one on the same database, as a restart does.
func (s *Simulation) StartServer() {
	newService := service.New(service.Dependencies{
		Pool:              s.pool,
		Now:               s.Clock.Now,
		Logger:            s.Logger,
		PushSender:        s.Pushes,
		MailSender:        s.Mails,
		SnapshotDirectory: s.SnapshotDirectory,
		JWTSecret:         []byte(jwtSecret),
		BcryptCost:        bcrypt.MinCost,
	})
	ctx, cancel := context.WithCancel(context.Background())
	var group sync.WaitGroup
	group.Go(func() { newService.Listen(ctx) })
	stop := func() {
		cancel()
		group.Wait()
	}
	s.replaceServer(&server{service: newService, handler: handler.New(newService, handler.Options{}), stop: stop})
}

// StopServer drops every API connection and runs no jobs until StartServer.
func (s *Simulation) StopServer() {
	s.replaceServer(nil)
}

func (s *Simulation) replaceServer(next *server) {
	if previous := s.server.Swap(next); previous != nil {
		previous.stop()
	}
}

// IsServerRunning reports whether the API responds.
func (s *Simulation) IsServerRunning() bool {
	return s.server.Load() != nil
}

func (s *Simulation) serveAPI(w http.ResponseWriter, r *http.Request) {
	server := s.server.Load()
	if server == nil {
		panic(http.ErrAbortHandler)
	}
	server.handler.ServeHTTP(w, r)
}
