from werkzeug.routing import BaseConverter


class ContentIdConverter(BaseConverter):
    """Matches a seed slug or a generated id. PostgreSQL would reject a NUL in any other text."""

    regex = "[a-z0-9_-]+"
