"""Writes samples.json: small files from encoders that are not ours. Needs python-eccodes."""
import base64
import json
import pathlib

import eccodes

WIDTH, HEIGHT, MISSING = 36, 19, 9999


def grib(packing, *, gaps=False, order=None):
    """A world grid like GFS's. decoders.test.ts has the same formula."""
    values = [
        MISSING if gaps and at % 50 < 9 else -20 if at % 200 < 90 else (at * at) % 281 / 4 - 5
        for at in range(WIDTH * HEIGHT)
    ]
    message = eccodes.codes_grib_new_from_samples("regular_ll_sfc_grib2")
    keys = dict(
        parameterCategory=16, parameterNumber=196, dataDate=20241009, dataTime=1200, forecastTime=7,
        Ni=WIDTH, Nj=HEIGHT, iDirectionIncrementInDegrees=10, jDirectionIncrementInDegrees=10,
        latitudeOfFirstGridPointInDegrees=90, latitudeOfLastGridPointInDegrees=-90,
        longitudeOfFirstGridPointInDegrees=0, longitudeOfLastGridPointInDegrees=350,
        missingValue=MISSING, bitmapPresent=int(gaps), bitsPerValue=12,
    )
    for key, value in keys.items():
        eccodes.codes_set(message, key, value)
    eccodes.codes_set_values(message, values)
    eccodes.codes_set(message, "packingType", packing)
    if order:
        eccodes.codes_set(message, "orderOfSpatialDifferencing", order)
        eccodes.codes_set_values(message, values)
    return eccodes.codes_get_message(message)


DIFFERENCED = "grid_complex_spatial_differencing"
samples = {
    "simple": grib("grid_simple"),
    "simple with gaps": grib("grid_simple", gaps=True),
    "complex": grib("grid_complex"),
    "complex with gaps": grib("grid_complex", gaps=True),
    "first differences": grib(DIFFERENCED, order=1),
    "second differences": grib(DIFFERENCED, order=2),
    "second differences with gaps": grib(DIFFERENCED, order=2, gaps=True),
}
text = json.dumps({name: base64.b64encode(data).decode() for name, data in samples.items()}, indent=2)
pathlib.Path(__file__).with_name("samples.json").write_text(text + "\n")
