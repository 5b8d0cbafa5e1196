package main

import "runtime/debug"

const (
	// Open long polls make up most of the heap, and Go's default of 100 would double their cost.
	gcPercent = 25
	// heapBallastBytes keeps a replica with few hubs from collecting after every few messages.
	heapBallastBytes = 96 << 20
)

// heapBallast counts towards the heap size that triggers a collection. It is never written, so
// it takes no physical memory.
var heapBallast []byte

// configureGarbageCollector leaves the runtime alone if the operator has set GOGC or GOMEMLIMIT.
func configureGarbageCollector(environment map[string]string) {
	if environment["GOGC"] == "" && environment["GOMEMLIMIT"] == "" {
		heapBallast = make([]byte, heapBallastBytes)
		debug.SetGCPercent(gcPercent)
	}
}
