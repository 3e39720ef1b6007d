"""Prints PROJ's coordinate systems and their datum shifts as JSON, for makeTable.ts."""

import json
import math
import re
import sys
import warnings
from functools import cache

import numpy as np
from pyproj import CRS, Transformer, database, proj_version_str
from pyproj.exceptions import ProjError
from pyproj.transformer import AreaOfInterest, TransformerGroup

KINDS = ["PROJECTED_CRS", "GEOGRAPHIC_2D_CRS", "GEOGRAPHIC_3D_CRS", "COMPOUND_CRS"]
DATUM_OPTION = r" \+(datum|ellps|towgs84|nadgrids|pm|vunits|no_defs|type|wktext)\b\S*"
ARC_SECOND = math.radians(1 / 3600)
CLOSE_FIT_M = 0.1
WGS84 = CRS(4326)


def points_over(bounds: tuple, count: int) -> tuple:
    west, south, east, north = bounds
    shares = (np.arange(count) + 0.5) / count
    width = east - west + (360 if east < west else 0)
    lon, lat = np.meshgrid(west + width * shares, south + (north - south) * shares)
    return (lon.ravel() + 180) % 360 - 180, lat.ravel()


def meridian_of(crs: CRS) -> float:
    meridian = crs.prime_meridian
    return math.degrees(meridian.longitude * meridian.unit_conversion_factor)


def in_own_angles(crs: CRS, lon: np.ndarray, lat: np.ndarray) -> tuple:
    unit = math.degrees(crs.axis_info[0].unit_conversion_factor)
    return (lon - meridian_of(crs)) / unit, lat / unit


def earth_centred(crs: CRS, lon: np.ndarray, lat: np.ndarray) -> np.ndarray:
    a, b = crs.ellipsoid.semi_major_metre, crs.ellipsoid.semi_minor_metre
    lon, lat = np.radians(lon), np.radians(lat)
    scale = 1 / np.hypot(a * np.cos(lat), b * np.sin(lat))
    out = a * a * scale * np.cos(lat)
    return np.stack([out * np.cos(lon), out * np.sin(lon), b * b * scale * np.sin(lat)], 1)


def helmert_of(crs: CRS, operation: Transformer) -> str:
    """proj4js knows only Helmert's method, so one is fitted to each of PROJ's, grids too."""
    lon, lat = points_over(operation.area_of_use.bounds, 5)
    moved = np.array(operation.transform(*in_own_angles(crs, lon, lat)))
    covered = np.isfinite(moved).all(0)
    source = earth_centred(crs, lon[covered], lat[covered])
    target = earth_centred(WGS84, *moved[:, covered])
    up = target * [1, 1, (WGS84.ellipsoid.semi_major_metre / WGS84.ellipsoid.semi_minor_metre) ** 2]
    up /= np.linalg.norm(up, axis=1, keepdims=True)

    def level(moves: np.ndarray) -> np.ndarray:
        return (moves - up * (moves * up).sum(1, keepdims=True)).ravel()

    axes = np.eye(3)
    effects = [*axes, *(np.cross(axis, source) * ARC_SECOND for axis in axes)]
    design = np.stack([level(effect) for effect in effects], 1)
    wanted = level(target - source)
    for count in (3, 6):
        fit = np.linalg.lstsq(design[:, :count], wanted, rcond=1e-5)[0]
        if np.abs(design[:, :count] @ fit - wanted).max() < CLOSE_FIT_M:
            break
    values = [*fit[:3].round(2), *fit[3:].round(4), *([0] if count == 6 else [])]
    return ",".join(f"{value + 0:.10g}" for value in values)


@cache
def shifts_of(base_wkt: str, bounds: tuple) -> list:
    """In an order such that the first to cover a point is the one that PROJ takes."""
    crs = CRS(base_wkt)
    group = TransformerGroup(crs, WGS84, always_xy=True, area_of_interest=AreaOfInterest(*bounds))
    real = [t for t in group.transformers if "Ballpark" not in t.description]
    grids = [t for t in real if "grids=" in t.definition]
    usable = [t for t in real if t.area_of_use and t not in grids]
    ranked = []
    for operation in usable:
        may_overtake = operation.accuracy >= 0 and "- offshore" not in operation.area_of_use.name
        worse = [at for at, t in enumerate(ranked) if t.accuracy > operation.accuracy]
        ranked.insert(worse[0] if worse and may_overtake else len(ranked), operation)
    shifts = [[*t.area_of_use.bounds, helmert_of(crs, t)] for t in ranked + grids]
    # Where one shift covers the whole system, PROJ uses it beyond its edge too.
    if usable and len(real) == len(group.transformers):
        shifts.append([-180, -90, 180, 90, helmert_of(crs, usable[0])])
    return shifts


def system_of(crs: CRS, bounds: tuple) -> dict:
    base = crs.geodetic_crs
    lon, lat = points_over(bounds, 3)
    x, y = Transformer.from_crs(base, crs, always_xy=True).transform(*in_own_angles(base, lon, lat))
    first, second = (axis.direction for axis in crs.axis_info[:2])
    meridian = f" +pm={meridian_of(crs):.10g}" if meridian_of(crs) else ""
    shape = base.ellipsoid
    flattening = shape.inverse_flattening
    minor = f"+rf={flattening:.12g}" if flattening else f"+b={shape.semi_minor_metre:.11g}"
    return {
        "ellipsoid": f"+a={shape.semi_major_metre:.11g} {minor}",
        "shifts": shifts_of(base.to_wkt(), bounds),
        "projection": re.sub(DATUM_OPTION, "", crs.to_proj4()) + meridian,
        # At a pole both axes point the same way, and only their names differ.
        "isNorthingFirst": crs.axis_info[0].name == "Northing"
        if first == second
        else (first, second) == ("north", "east"),
        "checks": [row for row in np.stack([x, y, lon, lat], 1).tolist() if np.isfinite(row).all()],
    }


def main() -> None:
    warnings.simplefilter("ignore")
    systems = {}
    for authority in ("ESRI", "EPSG"):
        for info in database.query_crs_info(authority, KINDS, allow_deprecated=True):
            if not info.code.isdigit() or not info.area_of_use:
                continue
            try:
                crs = CRS.from_authority(authority, info.code)
                crs = crs.sub_crs_list[0] if crs.is_compound else crs
                systems[info.code] = system_of(crs, info.area_of_use.bounds)
            # pyproj raises IndexError for a shift whose method PROJ lacks.
            except (ProjError, IndexError):
                print(f"PROJ cannot convert {authority}:{info.code}", file=sys.stderr)
    versions = [database.get_database_metadata(f"{name}.VERSION") for name in ("EPSG", "ESRI")]
    source = f"PROJ {proj_version_str}, EPSG {versions[0]}, {versions[1]}"
    json.dump({"source": source, "systems": systems}, sys.stdout)


main()
