package service_test

import (
	"testing"
	"time"

	"mainstay/dev/servertest"
)

// reportFlow reports a constant flow for the next duration as one backlog.
func (f *fixture) reportFlow(gpm float64, duration time.Duration) {
	f.t.Helper()
	minutes := buildMinutes(f.Now(), int(duration.Minutes()), gpm)
	f.JumpClock(duration)
	f.reportTelemetry(object{"flowGpm": gpm, "usage": minutes})
	f.DrainOutbox()
}

func TestAbnormalUsage_RaisesOneWarningPerEpisode(t *testing.T) {
	home := startHome(t)

	for range 12 {
		home.reportFlow(0.25, time.Hour)
	}

	home.expectEvents("abnormal_usage")
	home.expectPushCount(1)
	servertest.ExpectEqual(t, new(360.0), home.listAlerts()[0].Event.Payload.GallonsPerDay)
}

func TestAbnormalUsage_IsDatedAtItsDetection(t *testing.T) {
	home := startHome(t)

	home.reportFlow(0.25, 20*time.Hour)

	if actual := home.listEvents()[0].CreatedAt.Sub(servertest.StartTime); actual <= 0 || actual > 3*time.Hour {
		t.Errorf("expected a detection within 3 hours, actual %s", actual)
	}
}

func TestAbnormalUsage_ClearsWhenTheWaterStops(t *testing.T) {
	home := startHome(t)
	home.reportFlow(0.25, 4*time.Hour)

	home.reportTelemetry(object{"flowGpm": 0})
	home.expectAlerts("abnormal_usage active")
	home.reportFlow(0, 4*time.Hour)
	home.expectAlerts()
}

func TestAbnormalUsage_ThatRecursIsPushedOnceADay(t *testing.T) {
	home := startHome(t)
	home.reportFlow(0.25, 4*time.Hour)
	home.reportFlow(0, 4*time.Hour)

	home.reportFlow(0.25, 15*time.Hour)
	home.expectAlerts("abnormal_usage active")
	home.expectPushCount(1)
	home.reportFlow(0.25, 5*time.Hour)
	home.expectPushCount(2)
}

func TestAbnormalUsage_SkipsMinutesWithPausedLimits(t *testing.T) {
	home := startHome(t)
	minutes := buildMinutes(home.Now().Add(-8*time.Hour), 8*60, 4)
	for _, minute := range minutes {
		minute["limitsPaused"] = true
	}

	home.reportTelemetry(object{"usage": minutes})

	home.expectEvents()
}
