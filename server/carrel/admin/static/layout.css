/* The frame of every page, and the ways to arrange panels in it. */

.shell {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
  min-height: 100vh;
  background: linear-gradient(var(--wash), var(--background) 320px);
}
.skip-link {
  position: absolute;
  top: -4rem;
  z-index: 2;
  padding: 0.75rem 1rem;
  background: var(--surface);
}
.skip-link:focus {
  top: 0;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 1rem;
  height: 100vh;
  padding: 1.25rem 0.875rem 0.875rem;
  border-right: 1.5px solid var(--border);
  background: var(--surface);
}
.brand {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding-inline: 0.5rem;
  color: inherit;
  line-height: 1.2;
}
.brand:hover,
.menu-link:hover {
  text-decoration: none;
}
.brand strong {
  font-size: 1.25rem;
  font-weight: 900;
  letter-spacing: -0.03em;
}
.menu {
  flex: 1;
  margin: -4px;
  padding: 4px;
  overflow-y: auto;
}
.menu .eyebrow {
  display: block;
  margin: 0.875rem 0.75rem 0.125rem;
}
.menu-link {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0.5rem 0.75rem;
  border-radius: 12px;
  color: var(--text);
  font-weight: 600;
  white-space: nowrap;
}
.menu-link .ti {
  color: var(--text-secondary);
  font-size: 1.25rem;
}
.menu-link:hover {
  background: var(--raised);
}
.menu-link[aria-current],
.menu-link[aria-current] .ti {
  color: var(--primary);
}
.menu-link[aria-current] {
  background: var(--primary-tint);
  font-weight: 700;
}
.account {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-width: 0;
  padding-left: 0.5rem;
}

.workspace {
  display: flex;
  flex-direction: column;
  gap: 1.25rem;
  width: 100%;
  max-width: 1280px;
  margin-inline: auto;
  padding: 2rem 2rem 3rem;
}
.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 1rem;
}
.heading h1 {
  font-size: 2rem;
  font-weight: 900;
  line-height: 1.2;
  letter-spacing: -0.03em;
}
.heading-detail {
  margin: 0.25rem 0 0;
  color: var(--text-secondary);
  font-size: 0.9375rem;
}
.heading-detail .pill {
  margin-left: 0.375rem;
}
.heading-detail:empty {
  display: none;
}
.eyebrow {
  color: var(--text-secondary);
  font-size: 0.6875rem;
  font-weight: 800;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
.eyebrow a {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  color: var(--primary);
}
.section-title {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem;
  margin-top: 0.5rem;
}
.section-title > a {
  font-weight: 700;
}
.section-title h2:not(.panel-title) {
  font-size: 1.375rem;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 1.25rem;
  min-width: 0;
}
.panel.stack,
.panel .stack {
  gap: 1rem;
}
.columns {
  display: grid;
  align-items: start;
  gap: 1.25rem;
}
.columns-even {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}
.columns-auto {
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  align-items: stretch;
}
.columns-aside {
  grid-template-columns: minmax(0, 1fr) 330px;
}
.sticky {
  position: sticky;
  top: 1.25rem;
}
.field-pair {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 0.75rem;
}

.splash {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-height: 100vh;
  padding: 1.5rem;
  background: var(--gradient-seats);
}
.splash > img {
  border-radius: 21px;
  box-shadow:
    0 0 0 2px rgb(255 255 255 / 30%),
    0 12px 32px rgb(0 0 0 / 25%);
}
.splash > h1 {
  margin-top: 1rem;
  color: #fff;
  font-size: 2.5rem;
  font-weight: 900;
  line-height: 1.2;
}
.splash > p {
  margin-bottom: 1.75rem;
  color: #d9f3ee;
  font-size: 1rem;
}
.splash > .panel {
  width: 100%;
  max-width: 420px;
  padding: 1.75rem;
  border: 0;
  border-radius: 28px;
  box-shadow: 0 24px 60px rgb(0 0 0 / 25%);
}
.splash .blank {
  padding: 0.5rem;
  border: 0;
}

@media (max-width: 1100px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
  .sticky {
    position: static;
  }
}

@media (max-width: 760px) {
  .shell {
    display: block;
  }
  .sidebar {
    position: static;
    display: grid;
    grid-template-columns: 1fr auto;
    height: auto;
    padding: 0.875rem;
    border-right: 0;
    border-bottom: 1.5px solid var(--border);
  }
  .menu {
    display: flex;
    grid-area: 2 / 1 / 3 / 3;
    padding-right: 2.5rem;
    scroll-padding-inline: 2.5rem;
    mask-image: linear-gradient(to left, transparent, black 3rem);
    overflow-x: auto;
  }
  .menu-link {
    min-height: 44px;
  }
  .menu .eyebrow,
  .account .initial,
  .account strong {
    display: none;
  }
  .workspace {
    padding: 1.25rem;
  }
}
