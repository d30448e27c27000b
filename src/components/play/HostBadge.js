import Badge from '../ui/Badge.js';

/** It stands beside the host's tempo or, when the host has none, on the scope. */
export default function HostBadge() {
  return <Badge label="HOST" tone="signal" />;
}
