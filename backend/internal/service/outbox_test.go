package service_test

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"mainstay/dev/servertest"
	"mainstay/internal/handler"
	"mainstay/internal/mail"
	"mainstay/internal/push"
	"mainstay/internal/service"
)

type senderFunc[Message any] func(ctx context.Context, message Message) error

func (send senderFunc[Message]) Send(ctx context.Context, message Message) error {
	return send(ctx, message)
}

// interceptPushes calls intercept before each send, and fails the send with its error.
func interceptPushes(intercept func() error) servertest.Option {
	return func(dependencies *service.Dependencies, _ *handler.Options) {
		recorder := dependencies.PushSender
		dependencies.PushSender = senderFunc[push.Message](func(ctx context.Context, message push.Message) error {
			if err := intercept(); err != nil {
				return err
			}
			return recorder.Send(ctx, message)
		})
	}
}

// runReplica runs the production loops of another replica, with its own senders, until the test ends.
func (f *fixture) runReplica(pushSender senderFunc[push.Message], mailSender senderFunc[mail.Message]) {
	dependencies := f.Service.Dependencies
	dependencies.PushSender, dependencies.MailSender, dependencies.Metrics = pushSender, mailSender, nil
	var loops sync.WaitGroup
	loops.Go(func() { service.New(dependencies).Run(f.t.Context()) })
	f.t.Cleanup(loops.Wait)
}

func TestOutbox_RetriesWithBackoff(t *testing.T) {
	var attemptCount atomic.Int32
	home := startHome(t, interceptPushes(func() error {
		if attemptCount.Add(1) <= 3 {
			return errors.New("gateway is down")
		}
		return nil
	}))
	home.reportTelemetry(buildLeak(kitchenID))

	for range 20 {
		home.AdvanceClock(time.Second)
	}

	home.expectPushCount(1)
	servertest.ExpectEqual(t, (1+2+4)*time.Second, home.ListPushes()[0].SentAt.Sub(servertest.StartTime))
}

func TestOutbox_DropsAnUnregisteredToken(t *testing.T) {
	var attemptCount atomic.Int32
	home := startHome(t, interceptPushes(func() error {
		attemptCount.Add(1)
		return push.ErrUnregistered
	}))

	for _, leak := range []object{buildLeak(kitchenID), buildLeak(laundryID)} {
		home.reportTelemetry(leak)
		home.AdvanceClock(time.Minute)
	}

	servertest.ExpectEqual(t, 1, attemptCount.Load())
}

func TestOutbox_SendsACriticalPushBeforeAnOlderWarning(t *testing.T) {
	home := startHome(t)

	home.reportDevice(laundryID, object{"battery": 5})
	home.reportTelemetry(buildLeak(kitchenID))

	servertest.ExpectEqual(t, "leak_detected", home.ListPushes()[0].Data.EventType)
}

func TestOutbox_SendsOnceFromTwoReplicas(t *testing.T) {
	home := startHome(t)
	home.addMemberWithPhone()
	leak := home.buildMessage(buildLeak(kitchenID))

	var requests sync.WaitGroup
	for _, replica := range []*servertest.Server{home.Server, home.StartReplica()} {
		for range 3 {
			requests.Go(func() {
				home.Hub.WithReplica(replica).Post("/telemetry", leak).ExpectStatus(http.StatusOK)
				replica.DrainOutbox()
			})
		}
	}
	requests.Wait()

	home.expectEvents("leak_detected")
	home.expectPushTokens(memberToken, ownerToken)
}

func TestOutbox_RepeatsThePushOfAStalledReplicaAfterItsLease(t *testing.T) {
	home := startHome(t)
	started := make(chan struct{}, 1)
	home.runReplica(func(context.Context, push.Message) error {
		started <- struct{}{}
		<-t.Context().Done()
		return nil
	}, nil)
	home.reportTelemetry(buildLeak(kitchenID))
	receiveValue(t, started)

	home.AdvanceClock(29 * time.Second)
	home.expectPushCount(0)
	home.AdvanceClock(time.Second)
	home.expectPushCount(1)
}

func TestOutbox_DoesNotRepeatAPushWhoseConnectionWasDroppedAfterSending(t *testing.T) {
	var home *fixture
	home = startHome(t, interceptPushes(func() error {
		home.terminateConnections()
		return nil
	}))
	home.reportTelemetry(buildLeak(kitchenID))
	// The run may fail on another dropped connection after it has sent the push.
	t.Log(home.Service.RunDueJobs(t.Context(), home.Now()))

	home.Restart()
	home.AdvanceClock(time.Minute)

	home.expectPushCount(1)
}

func TestOutbox_DeliversAPushWhileAnotherPushAndAMailHang(t *testing.T) {
	home := startHome(t)
	hanging, delivered := make(chan struct{}, 2), make(chan string, 1)
	hang := func() error {
		hanging <- struct{}{}
		<-t.Context().Done()
		return t.Context().Err()
	}
	home.runReplica(func(_ context.Context, message push.Message) error {
		if message.Body == "Kitchen detected water. The water is off." {
			return hang()
		}
		delivered <- message.Body
		return nil
	}, func(context.Context, mail.Message) error { return hang() })
	home.Owner.Post(home.GetPath("/members"), object{"email": "member@example.com"}).ExpectStatus(http.StatusCreated)
	home.reportTelemetry(buildLeak(kitchenID))
	receiveValue(t, hanging)
	receiveValue(t, hanging)

	home.reportTelemetry(buildLeak(laundryID))

	servertest.ExpectEqual(t, "Laundry detected water. The water is off.", receiveValue(t, delivered))
}
