package protocol

import "time"

// Size limits.
const (
	MaxBodyBytes          = 64 << 10
	MaxTelemetryBodyBytes = 1 << 20
	MaxNameLength         = 60
	MaxDevices            = 64
	MaxMembers            = 20
	MaxEventsPerMessage   = 500
	MaxResultsPerMessage  = 500
	MaxUsageMinutes       = 1440
	MaxSnapshotSamples    = 360
	MaxCycleSteps         = 16
	MaxIrrigationWindows  = 14
)

// MaxReadingGpm is the highest flow that a hub may report.
const MaxReadingGpm = 200

// LocalPort is the port of a hub's local interface.
const LocalPort = 8470

const (
	// CommandLifetime is the longest time from the receipt of a command to its expiry.
	CommandLifetime = 30 * time.Second
	// TelemetryInterval is the time between the reports of a hub without changes.
	TelemetryInterval = time.Minute
	// HighRateTelemetryInterval replaces TelemetryInterval while a member polls the state.
	HighRateTelemetryInterval = 5 * time.Second
	// OfflineTimeout is the time without telemetry after which a hub is offline.
	OfflineTimeout = 5 * time.Minute
	// SyncTimeout is the longest time for which the server holds GET /hub/sync.
	SyncTimeout = 50 * time.Second
	// CycleOverrunTimeout is the time past estEndAt after which a running cycle fails.
	CycleOverrunTimeout = 30 * time.Minute
)
