"""The client for Koha 24.05 or newer. docs/koha.md lists the API behavior it relies on."""
