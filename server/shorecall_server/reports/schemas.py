import re
from datetime import datetime
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    ValidationInfo,
    WithJsonSchema,
    field_validator,
)
from pydantic.alias_generators import to_camel

MAX_SPOT_KEY_COUNT = 100
MAX_RADIUS_KM = 10
MAX_COMMENT_LENGTH = 200

# Leading zeros and -0.000 are excluded, so that a position has only one key.
_LATITUDE_PATTERN = r"(?!-0\.000)-?(?:[1-8]?[0-9]\.[0-9]{3}|90\.000)"
_LONGITUDE_PATTERN = r"(?!-0\.000)-?(?:(?:1[0-7]|[1-9])?[0-9]\.[0-9]{3}|180\.000)"
_KEY_PATTERN = f"{_LATITUDE_PATTERN}_{_LONGITUDE_PATTERN}"
_KEY_LIST_PATTERN = f"{_KEY_PATTERN}(?:,{_KEY_PATTERN}){{0,{MAX_SPOT_KEY_COUNT - 1}}}"
_KEY_REGEX = re.compile(_KEY_PATTERN)


def validate_spot_key(spot_key: str) -> str:
    if not _KEY_REGEX.fullmatch(spot_key):
        raise ValueError(
            "a spot key must be <lat>_<lon> with 3 decimals each, within ±90 and ±180, "
            "as in 47.650_-2.760"
        )
    return spot_key


def validate_spot_key_list(joined_keys: str) -> str:
    spot_keys = joined_keys.split(",")
    if len(spot_keys) > MAX_SPOT_KEY_COUNT:
        raise ValueError(f"spotKeys has {len(spot_keys)} keys; the limit is {MAX_SPOT_KEY_COUNT}")
    for spot_key in spot_keys:
        validate_spot_key(spot_key)
    return joined_keys


SeaState = Literal["flat", "chop", "medium", "big"]
# The error of `Field(pattern=...)` would quote the pattern instead of explaining it.
SpotKey = Annotated[
    str,
    AfterValidator(validate_spot_key),
    Field(examples=["47.650_-2.760"], json_schema_extra={"pattern": f"^{_KEY_PATTERN}$"}),
]
SpotKeyList = Annotated[
    str,
    AfterValidator(validate_spot_key_list),
    WithJsonSchema({"type": "string", "pattern": f"^{_KEY_LIST_PATTERN}$"}),
]
RadiusKm = Annotated[float, Field(ge=0, le=MAX_RADIUS_KM, allow_inf_nan=False)]


class RequestSchema(BaseModel):
    """Strict mode rejects `true` and `"12"` as numbers."""

    model_config = ConfigDict(alias_generator=to_camel, strict=True, allow_inf_nan=False)


class ReportArea(RequestSchema):
    spot_keys: list[SpotKey] = Field(min_length=1, max_length=MAX_SPOT_KEY_COUNT)
    radius_km: RadiusKm = 0


class ReportCreate(RequestSchema):
    spot_key: SpotKey
    wind_kt: float = Field(ge=0, le=100)
    gust_kt: float = Field(ge=0, le=150, description="At least windKt.")
    dir_deg: float = Field(ge=0, le=360)
    sea_state: SeaState
    current_feel: int = Field(ge=1, le=5)
    comment: str = Field(default="", max_length=MAX_COMMENT_LENGTH, pattern=r"^[^\x00]*$")
    device_tag: str = Field(min_length=1, max_length=128)
    idempotency_key: str | None = Field(
        default=None,
        min_length=1,
        max_length=64,
        description="A post with the deviceTag, spotKey and idempotencyKey of a stored report "
        "returns that report.",
    )
    created_at: str | None = Field(default=None, description="Ignored: the server sets the time.")

    @field_validator("gust_kt")
    @classmethod
    def validate_gust(cls, gust_kt: float, info: ValidationInfo) -> float:
        # wind_kt is absent from info.data if its own validation failed.
        if gust_kt < info.data.get("wind_kt", 0):
            raise ValueError("gustKt must be greater than or equal to windKt")
        return gust_kt


class Report(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        coerce_numbers_to_str=True,
    )

    id: str
    spot_key: str
    wind_kt: float
    gust_kt: float
    dir_deg: float
    sea_state: SeaState
    current_feel: int
    comment: str
    created_at: datetime
    is_disputed: bool = Field(description="If true, riders have flagged it and comment is empty.")
