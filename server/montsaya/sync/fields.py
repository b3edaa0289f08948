from typing import Any

from marshmallow import ValidationError, fields
from marshmallow.validate import Length


class BoundedList(fields.List[Any]):
    """Checks the length before the items, so that an oversized list is refused at once."""

    def __init__(
        self, item: fields.Field[Any], *, min_length: int = 0, max_length: int, **kwargs: Any
    ) -> None:
        self.validate_length = Length(min_length, max_length)
        super().__init__(item, validate=self.validate_length, **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list):
            self.validate_length(value)
        return super()._deserialize(value, attr, data, **kwargs)


class IsolatedNested(fields.Nested):
    """Loads an invalid object as its ValidationError, so that its siblings are still processed."""

    def deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        try:
            return super().deserialize(value, *args, **kwargs)
        except ValidationError as error:
            return error
