package testbed

import (
	"context"
	"fmt"
	"os"
)

const (
	snapshotVolumeName = "snapshot-volume"
	// snapshotLinkName is the replicas' SNAPSHOT_DIR, a symbolic link.
	snapshotLinkName = "snapshots"
	// replicaApplicationName marks the replicas' database connections.
	replicaApplicationName = "mainstay_replica"
)

// SetSnapshotsWritable points SNAPSHOT_DIR at a directory or at a regular file. Unlike a change
// of permissions, that also stops a process that runs as root.
func (t *Testbed) SetSnapshotsWritable(isWritable bool) error {
	target := binaryName
	if isWritable {
		target = snapshotVolumeName
	}
	nextLink := t.GetPath(snapshotLinkName + ".next")
	if err := os.Symlink(target, nextLink); err != nil {
		return err
	}
	return os.Rename(nextLink, t.GetPath(snapshotLinkName))
}

// DropDatabaseConnections terminates every connection of the replicas to the temporary database.
func (t *Testbed) DropDatabaseConnections(ctx context.Context) error {
	_, err := t.Pool.Exec(ctx, `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = $1`, replicaApplicationName)
	if err != nil {
		return fmt.Errorf("terminate database connections: %w", err)
	}
	return nil
}
