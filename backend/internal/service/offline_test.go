package service_test

import (
	"sync"
	"testing"
	"time"

	"mainstay/dev/servertest"
)

func TestOffline_IgnoresAGapOfTwoMinutes(t *testing.T) {
	f := startHome(t)

	for range 6 {
		f.Advance(2 * time.Minute)
		f.report(nil)
	}

	f.expectEvents()
}

func TestOffline_IsRaisedFiveMinutesAfterTheLastMessage(t *testing.T) {
	f := startHome(t)
	f.advanceOnline(2 * time.Minute)

	f.Advance(5*time.Minute - time.Second)
	f.expectAlerts()
	f.Advance(time.Second)
	f.expectAlerts("device_offline active")
}

func TestOffline_IsPushedOnce(t *testing.T) {
	f := startHome(t)

	f.Advance(time.Hour)

	f.expectPushCount(1)
	servertest.ExpectEqual(t, "Hub offline at Maple Street", f.Pushes()[0].Title)
}

func TestOffline_ClearsWithTheNextMessage(t *testing.T) {
	f := startHome(t)
	f.Advance(6 * time.Minute)

	f.report(object{"ts": servertest.StartTime.Add(-time.Hour)})

	f.expectAlerts()
}

func TestOffline_IsRaisedAgainAfterARecovery(t *testing.T) {
	f := startHome(t)
	f.Advance(6 * time.Minute)
	f.report(nil)

	f.Advance(6 * time.Minute)

	f.expectEvents("device_offline", "device_offline")
}

func TestOffline_IsNotRaisedByAnOutageOfTheServer(t *testing.T) {
	f := startHome(t)
	f.advanceOnline(8 * time.Minute)

	f.Jump(10 * time.Minute)
	f.advanceOnline(8 * time.Minute)

	f.expectEvents()
}

func TestOffline_IsRaisedFiveMinutesAfterAnOutageOfTheServer(t *testing.T) {
	f := startHome(t)
	f.Advance(time.Minute)
	f.Jump(10 * time.Minute)

	f.Advance(5 * time.Minute)

	f.expectAlerts("device_offline active")
}

func TestOffline_IsRaisedOnceByTwoReplicas(t *testing.T) {
	f := startHome(t)
	f.Advance(4 * time.Minute)
	f.Jump(time.Minute)

	var jobs sync.WaitGroup
	jobs.Go(f.DrainOutbox)
	jobs.Go(f.StartReplica().DrainOutbox)
	jobs.Wait()

	f.expectEvents("device_offline")
}

func TestOffline_IsNotRaisedForAnUnclaimedHub(t *testing.T) {
	f := startHome(t)
	f.releaseHub()

	f.Advance(6 * time.Minute)
	f.claimAsNextOwner()

	f.expectEvents()
}
