// Package wakeup wakes the goroutines that wait for a key.
package wakeup

import (
	"slices"
	"sync"
)

// Registry holds the subscriptions. The zero value is ready for use.
type Registry struct {
	mutex    sync.Mutex
	channels map[string][]chan struct{}
}

// Subscribe returns a channel that receives after each Wake of key. Wakes that occur while the
// subscriber is busy are merged into one.
func (r *Registry) Subscribe(key string) (wakes <-chan struct{}, unsubscribe func()) {
	channel := make(chan struct{}, 1)
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.channels == nil {
		r.channels = map[string][]chan struct{}{}
	}
	r.channels[key] = append(r.channels[key], channel)
	return channel, func() { r.removeChannel(key, channel) }
}

func (r *Registry) removeChannel(key string, channel chan struct{}) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.channels[key] = slices.DeleteFunc(r.channels[key], func(other chan struct{}) bool { return other == channel })
	if len(r.channels[key]) == 0 {
		delete(r.channels, key)
	}
}

// Wake signals the subscribers of key.
func (r *Registry) Wake(key string) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	signalChannels(r.channels[key])
}

// WakeAll signals every subscriber.
func (r *Registry) WakeAll() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, channels := range r.channels {
		signalChannels(channels)
	}
}

func signalChannels(channels []chan struct{}) {
	for _, channel := range channels {
		select {
		case channel <- struct{}{}:
		default:
		}
	}
}
