import gc
from pathlib import Path

import click
from flask import Blueprint

from zammour.audit.models import AuditAction
from zammour.audit.service import record_audit_entry
from zammour.core.storage.database import db
from zammour.geo.extract import InvalidExtractError
from zammour.geo.importer import find_stored_extract, import_map
from zammour.geo.manifest import IMPORT_COMMAND
from zammour.geo.map_storage import get_map_directory

# At the default of 700 allocations, garbage collection takes a tenth of an import.
GC_THRESHOLD = 100_000

blueprint = Blueprint("map", __name__)
blueprint.cli.help = "Manage the road map."


@blueprint.cli.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--force", is_flag=True, help="Accept far fewer roads than the current map has.")
def import_extract(file: Path, force: bool) -> None:
    """Replace the map with FILE, an OpenStreetMap .osm.pbf extract."""
    _run_import(file, is_forced=force)


@blueprint.cli.command("rebuild")
def rebuild_map() -> None:
    """Build the map again from the extract that it keeps."""
    extract_path = find_stored_extract()
    if extract_path is None:
        raise click.ClickException(f"DATA_DIRECTORY has no stored extract; run `{IMPORT_COMMAND}`")
    _run_import(extract_path, is_forced=False)


def _run_import(file: Path, *, is_forced: bool) -> None:
    gc.set_threshold(GC_THRESHOLD)
    previous_version = _get_map_version()
    try:
        import_map(file, report_progress=click.echo, is_forced=is_forced)
    except (InvalidExtractError, OSError) as error:
        message = f"Cannot import {file}: {error}. The map is unchanged."
        raise click.ClickException(message) from error
    changes = {"map_version": [previous_version, _get_map_version()]}
    record_audit_entry(None, AuditAction.MAP_IMPORTED, None, name=file.name, changes=changes)
    db.session.commit()


def _get_map_version() -> str | None:
    map_directory = get_map_directory()
    return map_directory.name if map_directory else None
