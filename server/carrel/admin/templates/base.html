<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  {# A failed poll leaves the page as it is. #}
  <meta name="htmx-config" content='{"noSwap": [204, 304, "4xx", "5xx"], "history": "reload"}'>
  <title>{% block title %}{% endblock %} · Carrel</title>
  <link rel="icon" href="{{ build_path(request, 'assets', path='mark.svg') }}">
  {% for path in ["tabler/tabler.min.css", "tabler-icons/css/tabler-icons.min.css"] %}
  <link rel="stylesheet" href="{{ build_path(request, 'statics', path='vendor/' ~ path) }}">
  {% endfor %}
  {% for path in ["theme.css", "layout.css", "components.css", "controls.css", "seats.css"] %}
  <link rel="stylesheet" href="{{ build_path(request, 'assets', path=path) }}">
  {% endfor %}
  <script src="{{ build_path(request, 'assets', path='color-scheme.js') }}"></script>
  <script defer src="{{ build_path(request, 'statics', path='vendor/htmx/htmx.min.js') }}"></script>
  <script type="module" src="{{ build_path(request, 'assets', path='back-office.js') }}"></script>
</head>
<body>
{% block body %}{% endblock %}
</body>
</html>
