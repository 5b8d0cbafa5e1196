package service_test

import (
	"sync"
	"testing"
	"time"

	"mainstay/dev/servertest"
)

func TestOffline_IgnoresAGapOfTwoMinutes(t *testing.T) {
	home := startHome(t)

	for range 6 {
		home.AdvanceClock(2 * time.Minute)
		home.reportTelemetry(nil)
	}

	home.expectEvents()
}

func TestOffline_IsRaisedFiveMinutesAfterTheLastMessage(t *testing.T) {
	home := startHome(t)
	home.advanceOnline(2 * time.Minute)

	home.AdvanceClock(5*time.Minute - time.Second)
	home.expectAlerts()
	home.AdvanceClock(time.Second)
	home.expectAlerts("device_offline active")
}

func TestOffline_IsPushedOnce(t *testing.T) {
	home := startHome(t)

	home.AdvanceClock(time.Hour)

	home.expectPushCount(1)
	servertest.ExpectEqual(t, "Hub offline at Maple Street", home.ListPushes()[0].Title)
}

func TestOffline_ClearsWithTheNextMessage(t *testing.T) {
	home := startHome(t)
	home.AdvanceClock(6 * time.Minute)

	home.reportTelemetry(object{"ts": servertest.StartTime.Add(-time.Hour)})

	home.expectAlerts()
}

func TestOffline_IsRaisedAgainAfterARecovery(t *testing.T) {
	home := startHome(t)
	home.AdvanceClock(6 * time.Minute)
	home.reportTelemetry(nil)

	home.AdvanceClock(6 * time.Minute)

	home.expectEvents("device_offline", "device_offline")
}

func TestOffline_IsNotRaisedByAnOutageOfTheServer(t *testing.T) {
	home := startHome(t)
	home.advanceOnline(8 * time.Minute)

	home.JumpClock(10 * time.Minute)
	home.advanceOnline(8 * time.Minute)

	home.expectEvents()
}

func TestOffline_IsRaisedFiveMinutesAfterAnOutageOfTheServer(t *testing.T) {
	home := startHome(t)
	home.AdvanceClock(time.Minute)
	home.JumpClock(10 * time.Minute)

	home.AdvanceClock(5 * time.Minute)

	home.expectAlerts("device_offline active")
}

func TestOffline_IsRaisedOnceByTwoReplicas(t *testing.T) {
	home := startHome(t)
	home.AdvanceClock(4 * time.Minute)
	home.JumpClock(time.Minute)

	var jobs sync.WaitGroup
	jobs.Go(home.DrainOutbox)
	jobs.Go(home.StartReplica().DrainOutbox)
	jobs.Wait()

	home.expectEvents("device_offline")
}

func TestOffline_IsNotRaisedForAnUnclaimedHub(t *testing.T) {
	home := startHome(t)
	home.releaseHub()

	home.AdvanceClock(6 * time.Minute)
	home.claimAsNextOwner()

	home.expectEvents()
}
