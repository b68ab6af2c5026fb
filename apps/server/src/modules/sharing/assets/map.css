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

path {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 5;
}

.country {
  fill: var(--country);
  stroke: var(--route-whole);
  stroke-width: 1;
}

.forest,
.park {
  fill: var(--park);
}

.plaza {
  fill: var(--plaza);
}

.water {
  fill: var(--water);
}

.river {
  stroke: var(--water);
}

.stream {
  stroke: var(--water);
  stroke-width: 3;
}

.railway {
  stroke: var(--route-whole);
  stroke-width: 1;
  stroke-dasharray: 4 4;
  opacity: 0.6;
}

.collector {
  stroke: var(--minor-road);
  stroke-width: 3;
}

.arterial,
.highway {
  stroke: var(--major-road);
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

.route-connector {
  stroke: var(--text-primary);
  stroke-width: 3;
  stroke-dasharray: 0 6;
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

.label circle {
  fill: var(--text-secondary);
  stroke: var(--background);
  stroke-width: 2;
}

.label text {
  fill: var(--text-secondary);
  stroke: var(--land);
  stroke-width: 3;
  stroke-linejoin: round;
  paint-order: stroke;
  font-size: 11px;
  font-weight: 600;
  text-anchor: middle;
  transform: translateY(17px);
}

.town text {
  transform: translateY(32px);
}

.street text {
  font-size: 10px;
  font-weight: 400;
  transform: translateY(3.5px);
}

@keyframes pulse {
  from {
    opacity: 0.4;
    transform: scale(0.4);
  }

  to {
    opacity: 0;
    transform: scale(1.3);
  }
}

@media (prefers-reduced-motion: no-preference) {
  .halo {
    animation: pulse 2s ease-out infinite;
  }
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
