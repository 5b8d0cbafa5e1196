-- name: AddUsage :exec
INSERT INTO usage_buckets (hub_id, bucket_start, gallons, peak_gpm)
VALUES (@hub_id, @bucket_start, @gallons, @peak_gpm)
ON CONFLICT (hub_id, bucket_start) DO UPDATE
SET gallons = usage_buckets.gallons + excluded.gallons,
    peak_gpm = greatest(usage_buckets.peak_gpm, excluded.peak_gpm);

-- name: ListUsageBuckets :many
SELECT bucket_start, gallons, peak_gpm FROM usage_buckets
WHERE hub_id = @hub_id AND bucket_start >= @since
ORDER BY bucket_start;
