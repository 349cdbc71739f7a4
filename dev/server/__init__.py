"""The development entry point of the server, with its stand-ins and demo data."""
