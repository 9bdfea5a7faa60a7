from typing import Any

# A JSON object with snake_case keys, usually one row of `QuerySet.values()`.
Row = dict[str, Any]
