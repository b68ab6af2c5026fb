.badge {
  position: absolute;
  bottom: calc(100% + 12px);
  left: 16px;
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 6px 12px;
  border-radius: 16px;
  background: var(--background);
  box-shadow: var(--shadow);
  font-size: 0.8125rem;
  font-weight: 600;
}

/* The offline badge replaces the position badge. */
#offline[hidden],
#offline:not([hidden]) + .badge {
  display: none;
}

.badge::before {
  content: '';
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--success);
}

.badge.stale::before {
  background: var(--warning);
}

.status,
.vehicle {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.time {
  flex: none;
  padding: 8px 14px;
  border-radius: 16px;
  background: var(--accent-surface);
  color: var(--accent);
  text-align: center;
}

.time strong {
  font-size: 1.375rem;
  font-variant-numeric: tabular-nums;
  line-height: 1.2;
}

progress {
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--border);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  border-radius: 3px;
  background: var(--accent);
}

progress::-moz-progress-bar {
  background: var(--accent);
}

.vehicle {
  padding: 14px 12px 14px 16px;
  border-radius: 16px;
  background: var(--surface);
  font-weight: 500;
}

/* A plate is black on white in both themes. */
.plate {
  display: flex;
  align-items: center;
  gap: 8px;
  width: fit-content;
  margin-bottom: 8px;
  padding: 3px 10px 3px 8px;
  border: 2px solid #10141c;
  border-radius: 8px;
  background: #ffffff;
  color: #10141c;
  font-size: 1.375rem;
  font-weight: 700;
  white-space: nowrap;
}

.plate::before {
  content: '';
  width: 6px;
  height: 20px;
  border-radius: 2px;
  background: #c9241f;
}

.stops {
  display: grid;
  gap: 16px;
  list-style: none;
}

.stops li {
  position: relative;
  padding-left: 32px;
  font-weight: 500;
}

.stops li::before {
  content: '';
  position: absolute;
  top: 12px;
  left: 2px;
  width: 6px;
  height: 6px;
  border: 5px solid var(--accent);
  border-radius: 50%;
}

.stops .dropoff::before {
  border-color: var(--text-primary);
  border-radius: 4px;
}

.stops li:not(:last-child)::after {
  content: '';
  position: absolute;
  inset: 32px auto -24px 9px;
  width: 2px;
  background: var(--border);
}

footer {
  padding-top: 16px;
  border-top: 1px solid var(--border);
  text-align: center;
}
