main {
  background: radial-gradient(var(--land-grid) 1px, transparent 1.5px) 0 0 / 16px 16px;
}

.scene {
  display: grid;
  flex: 1;
  min-height: 300px;
}

/* Size containment lets the scene, not the picture's aspect ratio, set the size. */
.map,
.skyline {
  width: 100%;
  height: 100%;
  contain: size;
}

.map {
  place-self: center;
  max-width: 720px;
  overflow: visible;
}

.skyline {
  height: calc(100% + 24px);
  background: #1745cf;
  object-fit: contain;
  object-position: bottom;
}

.illustration {
  place-self: center;
  width: 280px;
  margin-top: 48px;
}

polyline {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 5;
}

.route-casing {
  stroke: var(--background);
  stroke-width: 10;
}

.route-whole {
  stroke: var(--route-whole);
}

.route-remaining {
  stroke: var(--accent);
}

.pickup-marker,
.dropoff-marker {
  fill: var(--background);
  stroke: var(--accent);
  stroke-width: 6;
}

.dropoff-marker {
  stroke: var(--text-primary);
}

.halo {
  fill: var(--accent);
  opacity: 0.16;
}

.landmark circle {
  fill: var(--text-secondary);
  stroke: var(--background);
  stroke-width: 2;
}

.landmark text {
  fill: var(--text-secondary);
  stroke: var(--land);
  stroke-width: 4;
  stroke-linejoin: round;
  paint-order: stroke;
  font-size: 11px;
  font-weight: 500;
  text-anchor: middle;
}

@media (min-aspect-ratio: 11/20) {
  .skyline {
    object-fit: cover;
  }
}

@media (min-width: 760px) {
  .skyline {
    position: fixed;
    inset: 0;
    height: 100%;
  }
}
