/* The parts that the pages share. A `tone-*` class sets `--tone` and `--tint`. */

.panel {
  min-width: 0;
  padding: 1.25rem;
  border: 1.5px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
}
.panel-title {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  margin-bottom: 0.75rem;
  font-size: 1rem;
  font-weight: 800;
  letter-spacing: -0.01em;
}
.panel-flush {
  padding: 0;
  overflow: hidden;
}
.panel-flush > .panel-title {
  margin: 1.25rem 1.25rem 0;
}
.panel-flush > .blank {
  margin: 1.25rem;
}
.panel-footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0.75rem 1.25rem;
  border-top: 1px solid var(--border);
}
.tally {
  padding: 0 0.5rem;
  border-radius: 10px;
  background: var(--raised);
  color: var(--text-secondary);
  font-size: 0.8125rem;
  line-height: 1.5rem;
}

.entry {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
  padding-block: 0.625rem;
}
.entry + .entry {
  border-top: 1px solid var(--border);
}
.identity {
  display: flex;
  align-items: center;
  gap: 0.75rem;
}
.identity > div {
  min-width: 0;
  overflow-wrap: anywhere;
}
td .identity > div {
  min-width: 8rem;
}
.identity a {
  color: inherit;
  font-weight: 700;
}
.initial,
.tile-icon,
.cover {
  display: grid;
  flex: none;
  place-items: center;
  font-weight: 800;
}
.initial {
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary);
}
.tile-icon {
  width: 40px;
  height: 40px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--tone);
}
.tile-icon .ti {
  font-size: 1.25rem;
}
.cover {
  width: 32px;
  height: 44px;
  border-radius: 3px 7px 7px 3px;
  box-shadow: inset 3px 0 rgb(0 0 0 / 18%);
  color: #fff;
  font: 700 1rem serif;
}
.cover-0,
.stat-seats {
  background: var(--gradient-seats);
}
.cover-1,
.stat-loans {
  background: var(--gradient-loans);
}
.cover-2,
.stat-holds {
  background: var(--gradient-holds);
}
.cover-3,
.stat-overdue {
  background: var(--gradient-overdue);
}
.cover-4,
.stat-none {
  background: var(--gradient-none);
}

.pill {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 0.375rem;
  padding: 0.125rem 0.625rem;
  border-radius: 10px;
  background: var(--tint);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}
.pill::before,
.live::before {
  width: 6px;
  height: 6px;
  border-radius: 50%;
  background: currentcolor;
  content: '';
}
.live {
  display: inline-flex;
  align-items: center;
  gap: 0.375rem;
  color: var(--primary);
  font-size: 0.8125rem;
  font-weight: 700;
}

.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.75rem;
  padding: 0.875rem 1.125rem;
  border-radius: 18px;
  background: var(--tint);
  box-shadow: inset 0 0 0 1.5px color-mix(in srgb, var(--tone) 22%, transparent);
  color: var(--tone);
}
.notice > .ti {
  font-size: 1.5rem;
}
.notice-text {
  display: grid;
  flex: 1 1 12rem;
  overflow-wrap: anywhere;
}
.notice-text strong {
  font-size: 0.9375rem;
}
.notice-text span {
  color: var(--text);
}

.blank {
  display: grid;
  justify-items: center;
  gap: 0.375rem;
  padding: 2rem 1.25rem;
  border: 1.5px dashed var(--control-border);
  border-radius: 18px;
  text-align: center;
}
.blank .tile-icon {
  width: 56px;
  height: 56px;
  margin-bottom: 0.375rem;
  border-radius: 18px;
}
.blank .tile-icon .ti {
  font-size: 1.75rem;
}
.blank h3 {
  font-size: 1.125rem;
}
.blank p {
  max-width: 26rem;
  margin: 0;
  color: var(--text-secondary);
}
.blank .btn-list:has(*) {
  margin-top: 0.625rem;
}

.stats {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  gap: 1.25rem;
}
.stat,
.stat:hover {
  position: relative;
  display: grid;
  padding: 1.25rem;
  overflow: hidden;
  border-radius: 24px;
  color: #fff;
  font-weight: 700;
  text-decoration: none;
}
.stat:hover {
  filter: brightness(1.08);
}
.stat strong {
  margin-top: 0.875rem;
  font-size: 2.5rem;
  font-weight: 900;
  line-height: 1.1;
}
.stat-icon {
  display: grid;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: 12px;
  background: rgb(255 255 255 / 20%);
  font-size: 1.25rem;
}
.stat-watermark {
  position: absolute;
  right: -0.75rem;
  bottom: -1.75rem;
  font-size: 7.5rem;
  line-height: 1;
  opacity: 0.12;
  rotate: 12deg;
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
  margin: 0;
}
.facts > div {
  flex: 1 1 6rem;
  padding: 0.625rem 0.875rem;
  border-radius: 14px;
  background: var(--raised);
}
.facts dt {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}
.facts dd {
  margin: 0;
  font-size: 1rem;
  font-weight: 800;
}
.facts-large dd {
  font-size: 1.75rem;
  font-weight: 900;
  line-height: 1.3;
}

.meter {
  height: 10px;
  overflow: hidden;
  border-radius: 5px;
  background: var(--raised);
}
.meter span {
  display: block;
  height: 100%;
  border-radius: 5px;
  background: var(--tone);
}

@media (prefers-reduced-motion: no-preference) {
  .meter span {
    transition: width 0.4s;
  }
}
