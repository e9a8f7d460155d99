"""Compares openapi.json with that of release 1.1.0, whose app is still installed on phones."""

import json
from pathlib import Path

from dev.processes import SERVER_DIRECTORY

# New response values, by field. Add one only after reading what app 1.1.0 does with it.
TOLERATED_VALUES = {
    # It describes a cancelled ride by `cancelledBy`, and has a text for a declined order.
    "cancelReason": {
        "declined",
        "driver_asked",
        "driver_silent",
        "long_wait",
        "no_show",
        "other",
        "pickup_unreachable",
        "plans_changed",
        "rider_asked",
        "vehicle_problem",
        "wrong_pickup",
    },
    # Only a newer app raises an alert.
    "kind": {"alert"},
    # It lists the entry with its amount and date, under an untranslated title.
    "reason": {"adjustment"},
}
LIMIT_COMPARISONS = {
    **dict.fromkeys(["minimum", "minLength", "minItems"], min),
    **dict.fromkeys(["maximum", "maxLength", "maxItems"], max),
}


def resolve_references(node, specification):
    if isinstance(node, list):
        return [resolve_references(item, specification) for item in node]
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        *_, section, name = node["$ref"].split("/")
        return resolve_references(specification["components"][section][name], specification)
    resolved = {key: resolve_references(value, specification) for key, value in node.items()}
    # apispec wraps a reference in one of these lists when it is nullable or has a description.
    first_variant, *other_variants = resolved.get("allOf") or resolved.get("anyOf") or [{}]
    return first_variant | resolved | ({"nullable": True} if other_variants else {})


def read_operations(path):
    specification = json.loads(path.read_text())
    return {
        f"{method.upper()} {url}": operation
        for url, operations in resolve_references(specification["paths"], specification).items()
        for method, operation in operations.items()
        if method != "parameters"
    }


RELEASED_OPERATIONS = read_operations(Path(__file__).with_name("release-1.1.0") / "openapi.json")
CURRENT_OPERATIONS = read_operations(SERVER_DIRECTORY / "openapi.json")


def list_conflicts(sent, accepted, path):
    """Yield each way in which a value of the schema `sent` can violate the schema `accepted`."""
    for key in ("type", "format", "pattern"):
        if key in accepted and sent.get(key) != accepted[key]:
            yield f"{path}: {key}"
    for key, select_looser in LIMIT_COMPARISONS.items():
        if key in accepted and (
            key not in sent or select_looser(sent[key], accepted[key]) != accepted[key]
        ):
            yield f"{path}: {key}"
    if sent.get("nullable") and not accepted.get("nullable"):
        yield f"{path}: null"
    if "enum" in accepted:
        known_values = {*accepted["enum"], *TOLERATED_VALUES.get(path.split(".")[-1], [])}
        yield from (f"{path}: {value}" for value in set(sent.get("enum", ["*"])) - known_values)
    for name in set(accepted.get("required", [])) - set(sent.get("required", [])):
        yield f"{path}.{name}: missing"
    for name in accepted.get("properties", {}).keys() & sent.get("properties", {}).keys():
        schemas = sent["properties"][name], accepted["properties"][name]
        yield from list_conflicts(*schemas, f"{path}.{name}")
    if "items" in accepted:
        yield from list_conflicts(sent.get("items", {}), accepted["items"], path)


def get_body_schemas(message):
    return {name: media["schema"] for name, media in message.get("content", {}).items()}


def build_request_schema(operation):
    """Describe the parameters and the body as one object."""
    parameters, body = operation.get("parameters", []), operation.get("requestBody", {})
    body_schemas = get_body_schemas(body)
    required_names = [item["name"] for item in parameters if item.get("required")]
    return {
        "properties": {item["name"]: item["schema"] for item in parameters} | body_schemas,
        "required": required_names + (list(body_schemas) if body.get("required") else []),
    }


def build_response_schema(operation):
    schemas = get_body_schemas(operation["responses"][get_success_status(operation)])
    return {"properties": schemas, "required": list(schemas)}


def get_success_status(operation):
    return min(operation["responses"])


def test_every_operation_still_exists():
    assert RELEASED_OPERATIONS.keys() - CURRENT_OPERATIONS.keys() == set()


def test_every_released_request_is_still_valid():
    conflicts = [
        conflict
        for name, operation in RELEASED_OPERATIONS.items()
        for conflict in list_conflicts(
            build_request_schema(operation), build_request_schema(CURRENT_OPERATIONS[name]), name
        )
    ]

    assert conflicts == []


def test_every_response_fits_its_released_schema():
    conflicts = [
        conflict
        for name, operation in RELEASED_OPERATIONS.items()
        for conflict in list_conflicts(
            build_response_schema(CURRENT_OPERATIONS[name]), build_response_schema(operation), name
        )
    ]

    assert conflicts == []


def test_only_declining_delivery_has_another_success_status():
    changed_names = [
        name
        for name, operation in RELEASED_OPERATIONS.items()
        if get_success_status(operation) != get_success_status(CURRENT_OPERATIONS[name])
    ]

    # App 1.1.0 accepts any 2xx status.
    assert changed_names == ["POST /deliveries/{delivery_id}/decline"]
