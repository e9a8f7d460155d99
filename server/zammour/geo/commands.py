import gc
from pathlib import Path

import click
from flask import Blueprint

from zammour.geo.extract import InvalidExtractError
from zammour.geo.importer import import_map

# At the default of 700 allocations, garbage collection takes a tenth of an import.
GC_THRESHOLD = 100_000

blueprint = Blueprint("map", __name__)
blueprint.cli.help = "Manage the road map."


@blueprint.cli.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def import_extract(file: Path) -> None:
    """Replace the map with FILE, an OpenStreetMap .osm.pbf extract."""
    gc.set_threshold(GC_THRESHOLD)
    try:
        import_map(file, report_progress=click.echo)
    except (InvalidExtractError, OSError) as error:
        message = f"Cannot import {file}: {error}. The map is unchanged."
        raise click.ClickException(message) from error
