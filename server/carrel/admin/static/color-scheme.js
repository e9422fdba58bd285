// Tabler takes its color scheme from an attribute. This runs before the first paint.
const darkSchemeQuery = window.matchMedia('(prefers-color-scheme: dark)');

function applyColorScheme() {
  document.documentElement.dataset.bsTheme = darkSchemeQuery.matches ? 'dark' : 'light';
}

applyColorScheme();
darkSchemeQuery.addEventListener('change', applyColorScheme);
