package hub

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"time"

	"mainstay/dev/apiclient"
	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

// maxClockLatency is the slowest response whose serverTime may set the clock, and so the
// smallest error that can be corrected.
const maxClockLatency = 2 * time.Second

// Upload sends everything that is due, and reports whether the server received telemetry.
func (h *Hub) Upload(ctx context.Context) (hasReported bool, err error) {
	hasReported, err = h.uploadTelemetry(ctx)
	if hasReported {
		err = errors.Join(err, h.uploadSnapshots(ctx))
	}
	return hasReported, err
}

func (h *Hub) uploadTelemetry(ctx context.Context) (hasReported bool, err error) {
	for {
		telemetry, isDue := h.takeDueTelemetry()
		if !isDue {
			return hasReported, nil
		}
		if err := h.sendTelemetry(ctx, telemetry); err != nil {
			unlock := h.lock()
			h.controller.IsReportDue = true
			h.uplink.retryAt = h.steppedAt.Add(retryInterval)
			unlock()
			return hasReported, err
		}
		hasReported = true
	}
}

func (h *Hub) canReport() bool {
	return h.isConnected() && !h.steppedAt.Before(h.uplink.retryAt)
}

func (h *Hub) takeDueTelemetry() (telemetry api.Telemetry, isDue bool) {
	defer h.lock()()
	now, interval := h.steppedAt, protocol.TelemetryInterval
	if now.Before(h.uplink.highRateUntil) {
		interval = protocol.HighRateTelemetryInterval
	}
	isDue = h.controller.IsReportDue || h.uplink.isReleaseDue || now.Sub(h.uplink.reportedAt) >= interval
	if !isDue || !h.canReport() {
		return telemetry, false
	}
	h.controller.IsReportDue = false
	h.uplink.reportedAt = now

	telemetry = h.controller.BuildTelemetry()
	telemetry.HubID = h.config.HubID
	telemetry.TS = h.getClockReading()
	telemetry.Firmware = new(firmwareVersion)
	telemetry.LocalAddress = h.localAddress
	if frozenAt := h.state.Faults.ClockFrozenAt; frozenAt != nil {
		for index := range telemetry.Events {
			telemetry.Events[index].TS = frozenAt
		}
	}
	return telemetry, true
}

func (h *Hub) sendTelemetry(ctx context.Context, telemetry api.Telemetry) error {
	if err := h.sendDueRelease(ctx); err != nil {
		return err
	}
	sentAt := h.config.Now()
	var receipt api.TelemetryReceipt
	if err := h.callServer(ctx, requestTimeout, http.MethodPost, "/telemetry", telemetry, &receipt); err != nil {
		return err
	}

	defer h.lock()()
	clockError := receipt.ServerTime.Sub(h.controller.GetWallTime())
	if h.steppedAt.Sub(sentAt) <= maxClockLatency && clockError.Abs() > maxClockLatency {
		h.controller.ClockOffset += clockError
	}
	queue := &h.controller.Queue
	previousMinuteCount := len(queue.Usage)
	queue.RemoveDelivered(telemetry, receipt.UsageAcceptedThrough)
	hasUsageBacklog := len(queue.Usage) > 0 && len(queue.Usage) < previousMinuteCount
	h.controller.IsReportDue = h.controller.IsReportDue || hasUsageBacklog || len(queue.Events) > 0
	return nil
}

func (h *Hub) sendDueRelease(ctx context.Context) error {
	unlock := h.lock()
	isDue, claimID := h.uplink.isReleaseDue, h.controller.ReleasedClaimID
	unlock()
	if !isDue {
		return nil
	}
	err := h.callServer(ctx, requestTimeout, http.MethodPost, "/hub/release?claimId="+claimID.String(), nil, nil)
	defer h.lock()()
	h.uplink.isReleaseDue = err != nil
	return err
}

// uploadSnapshots drops a snapshot that the server rejects as invalid, and keeps it after any other failure.
func (h *Hub) uploadSnapshots(ctx context.Context) error {
	unlock := h.lock()
	snapshots := slices.Clone(h.controller.Queue.Snapshots)
	unlock()
	for _, snapshot := range snapshots {
		err := h.callServer(ctx, requestTimeout, http.MethodPut, "/hub/snapshots/"+snapshot.ID.String(), snapshot.Upload, nil)
		statusError, hasStatus := errors.AsType[*apiclient.StatusError](err)
		if err == nil || (hasStatus && statusError.StatusCode == http.StatusBadRequest) {
			unlock := h.lock()
			h.controller.Queue.RemoveSnapshot(snapshot.ID)
			unlock()
		}
		if err != nil {
			return err
		}
	}
	return nil
}
