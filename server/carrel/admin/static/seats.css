/* Room cards, seat grids, opening hours and the occupancy chart. */

.room-cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(300px, 100%), 1fr));
  gap: 1.25rem;
}
.room-card,
.room-card:hover {
  display: grid;
  align-content: space-between;
  gap: 0.875rem;
  color: inherit;
  text-decoration: none;
}
.room-card:hover {
  border-color: var(--primary);
}
.room-card h3 {
  font-size: 1.0625rem;
  line-height: 1.75rem;
}
.room-card-top,
.room-card-bottom {
  display: flex;
  justify-content: space-between;
  gap: 0.75rem;
}
.room-card-bottom {
  align-items: center;
  min-height: 1.5rem;
}
.room-count {
  flex: none;
  text-align: right;
}
.room-count strong {
  display: block;
  color: var(--tone);
  font-size: 1.625rem;
  font-weight: 900;
  line-height: 1.75rem;
}

.seat-map {
  --seat-size: 46px;
  --aisle-size: 10px;
  display: grid;
  gap: 1rem;
  padding: 6px;
  overflow-x: auto;
}
.seat-grid {
  display: grid;
  gap: 6px;
  margin-inline: auto;
}
.seat-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.seat {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  width: var(--seat-size);
  height: var(--seat-size);
  border: 1.5px solid transparent;
  border-radius: 13px;
  font-size: 0.6875rem;
  font-weight: 700;
  line-height: 1.25;
  letter-spacing: -0.02em;
  cursor: pointer;
}
.seat:hover {
  border-color: currentcolor;
  text-decoration: none;
}
.seat input {
  position: absolute;
  inset: 0;
  z-index: 1;
  opacity: 0;
  cursor: inherit;
}
.seat:has(:focus-visible) {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}
.seat-label {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.seat-marks {
  display: flex;
  font-size: 0.8125rem;
}
.seat-free,
.seat-free:hover {
  background: var(--primary-tint);
  color: var(--primary);
}
.seat-free {
  border-color: color-mix(in srgb, var(--primary) 55%, transparent);
}
.seat-assigned,
.seat-assigned:hover {
  background: var(--raised);
  color: var(--text-secondary);
}
.seat-away,
.seat-away:hover {
  background: var(--warning-tint);
  color: var(--warning);
}
.seat-closed,
.seat-closed:hover {
  border: 1.5px dashed var(--text-secondary);
  color: var(--text-secondary);
}
.seat[aria-current],
.seat:has(:checked) {
  border-color: var(--primary);
  background: var(--primary);
  box-shadow: 0 0 0 3px var(--primary-tint);
  color: var(--on-primary);
}

.seat-editor:has(.seat :checked) .when-unselected,
.seat-editor:not(:has(.seat :checked)) .when-selected {
  display: none;
}

.color-key {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.375rem;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.color-key > span:not(.swatch) {
  display: inline-flex;
  align-items: center;
  gap: 0.375rem;
  margin-right: 0.75rem;
}
.color-key strong {
  color: var(--text);
}
.swatch {
  width: 16px;
  height: 16px;
  border-radius: 5px;
}
.swatch:is(.seat-free, .seat-assigned, .seat-away) {
  border: 1.5px solid color-mix(in srgb, currentcolor 45%, transparent);
}

.weekday {
  flex-wrap: wrap;
  justify-content: start;
}
.weekday > strong {
  width: 6rem;
}
.weekday .form-select {
  width: 10.5rem;
}
.weekday .field-pair {
  width: 17.5rem;
}
/* The times show only where they apply. */
.hours-fields:not(:has([value='other']:checked)) .when-other,
.hours-fields:not(:has([value='usual']:checked)) .when-usual {
  display: none;
}

.hour-bars {
  display: flex;
  flex: 1;
  gap: 4px;
  min-height: 150px;
  text-align: center;
}
.hour-bars > div {
  display: grid;
  flex: 1 1 0;
  grid-template-rows: 1fr 1.5rem;
  align-items: end;
  min-width: 0;
}
.hour-bars span {
  min-height: 4px;
  border-radius: 8px;
  background: light-dark(#a3e3d8, #11506a);
}
.hour-bars .is-now span {
  background: var(--primary);
}

.heatmap {
  width: 100%;
  min-width: 720px;
  table-layout: fixed;
  border-collapse: separate;
  border-spacing: 3px;
  font-size: 0.75rem;
  font-variant-numeric: tabular-nums;
  text-align: center;
}
.heatmap th {
  color: var(--text-secondary);
  font-weight: 700;
}
.heatmap thead td {
  width: 3rem;
}
.heatmap tbody th {
  font-size: 0.8125rem;
  text-align: left;
}
.heatmap tbody td {
  height: 48px;
  border-radius: 9px;
  font-weight: 700;
}
.heat-0 {
  background: var(--raised);
  color: var(--text-secondary);
}
.heat-1 {
  background: light-dark(#d9f3ee, #10384a);
}
.heat-2 {
  background: light-dark(#a3e3d8, #11506a);
}
.heat-3 {
  background: light-dark(#5ec4b5, #0e6580);
}
.heat-4 {
  background: light-dark(#0f766e, #1bb0cc);
  color: var(--on-primary);
}
.heat-5 {
  background: light-dark(#134e4a, #67e8f9);
  color: var(--on-primary);
}
