package testbed

import (
	"bufio"
	"context"
	"fmt"
	"net/http"
	"strconv"
	"strings"
)

// ReadMetrics returns the replica's Prometheus samples, keyed by name and labels as they are exposed.
func (r *Replica) ReadMetrics(ctx context.Context) (map[string]float64, error) {
	running := r.process.Load()
	if running == nil {
		return nil, errNoReplica
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, "http://"+running.metricsAddress+"/metrics", nil)
	if err != nil {
		return nil, err
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, fmt.Errorf("read metrics: %w", err)
	}
	defer response.Body.Close()

	samples := map[string]float64{}
	lines := bufio.NewScanner(response.Body)
	for lines.Scan() {
		line := lines.Text()
		separatorIndex := strings.LastIndexByte(line, ' ')
		if value, err := strconv.ParseFloat(line[separatorIndex+1:], 64); err == nil && separatorIndex > 0 {
			samples[line[:separatorIndex]] = value
		}
	}
	return samples, lines.Err()
}
