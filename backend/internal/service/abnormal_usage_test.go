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
	f.Jump(duration)
	f.report(object{"flowGpm": gpm, "usage": minutes})
	f.DrainOutbox()
}

func TestAbnormalUsage_RaisesOneWarningPerEpisode(t *testing.T) {
	f := startHome(t)

	for range 12 {
		f.reportFlow(0.25, time.Hour)
	}

	f.expectEvents("abnormal_usage")
	f.expectPushCount(1)
	servertest.ExpectEqual(t, new(360.0), f.listAlerts()[0].Event.Payload.GallonsPerDay)
}

func TestAbnormalUsage_IsDatedAtItsDetection(t *testing.T) {
	f := startHome(t)

	f.reportFlow(0.25, 20*time.Hour)

	if actual := f.listEvents()[0].CreatedAt.Sub(servertest.StartTime); actual <= 0 || actual > 3*time.Hour {
		t.Errorf("expected a detection within 3 hours, actual %s", actual)
	}
}

func TestAbnormalUsage_ClearsWhenTheWaterStops(t *testing.T) {
	f := startHome(t)
	f.reportFlow(0.25, 4*time.Hour)

	f.report(object{"flowGpm": 0})
	f.expectAlerts("abnormal_usage active")
	f.reportFlow(0, 4*time.Hour)
	f.expectAlerts()
}

func TestAbnormalUsage_ThatRecursIsPushedOnceADay(t *testing.T) {
	f := startHome(t)
	f.reportFlow(0.25, 4*time.Hour)
	f.reportFlow(0, 4*time.Hour)

	f.reportFlow(0.25, 15*time.Hour)
	f.expectAlerts("abnormal_usage active")
	f.expectPushCount(1)
	f.reportFlow(0.25, 5*time.Hour)
	f.expectPushCount(2)
}

func TestAbnormalUsage_SkipsMinutesWithPausedLimits(t *testing.T) {
	f := startHome(t)
	minutes := buildMinutes(f.Now().Add(-8*time.Hour), 8*60, 4)
	for _, minute := range minutes {
		minute["limitsPaused"] = true
	}

	f.report(object{"usage": minutes})

	f.expectEvents()
}
