package main

import "runtime/debug"

const (
	// Open long polls make up most of the heap, and Go's default of 100 would double their cost.
	gcPercent = 15
	// heapBallastBytes keeps a replica with few hubs from collecting after every few messages.
	heapBallastBytes = 160 << 20
)

// configureGarbageCollector returns a ballast for the caller to keep alive. The ballast counts
// towards the heap size that triggers a collection, but is never written and so takes no physical
// memory. If the operator has set GOGC or GOMEMLIMIT, nothing changes and the ballast is nil.
func configureGarbageCollector(environment map[string]string) (ballast []byte) {
	if environment["GOGC"] != "" || environment["GOMEMLIMIT"] != "" {
		return nil
	}
	debug.SetGCPercent(gcPercent)
	return make([]byte, heapBallastBytes)
}
