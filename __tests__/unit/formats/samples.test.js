import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {inspectFile} from '../../../scripts/inspect/inspectFile';
import {positionOf} from '../../../services/formats/czml/shapes';
import {readStoredTile} from '../../../services/tiles/readStoredTile';
import {
  describeWithSamples,
  samplePath,
  samplesOf,
} from '../../support/samples';
import {layersOf, load, near, tools, withSample, zipOf} from './harness';

const sha256 = bytes => createHash('sha256').update(bytes).digest('hex');

const eachSample = (kinds, check) =>
  samplesOf(...kinds).forEach(({path, expect: wanted}) =>
    test(path, () => check(path, wanted)),
  );

const countTypes = types =>
  types.reduce(
    (counts, type) => ({...counts, [type]: (counts[type] ?? 0) + 1}),
    {},
  );

const shownAt = ({geometry, appearances}, time) =>
  appearances
    ?.filter(({span}) => span[0] <= time && time < span[1])
    .map(shown => shown.geometry) ?? [geometry];

describeWithSamples('public sample files', () => {
  eachSample(['geojson', 'kml', 'kmz', 'gpx'], async (path, wanted) => {
    if (wanted.error) {
      await expect(withSample(path, layersOf)).rejects.toThrow('no KML');
      return;
    }
    const [layer] = await withSample(path, layersOf);
    if (path === 'kmz/nested-links.kmz') {
      // The manifest counts the first KML only; its links lead to one point.
      expect(layer.extent).toEqual([1, 2, 1, 2]);
      return;
    }
    // GDAL calls every GPX track a MultiLineString.
    const plain = type =>
      path.startsWith('gpx') ? type.replace('Multi', '') : type;
    expect(layer.featureCount).toBe(wanted.featureCount);
    expect(layer.extent).toEqual(near(wanted.extent));
    expect(
      countTypes(layer.geometries.filter(Boolean).map(({type}) => plain(type))),
    ).toEqual(
      countTypes(
        Object.entries(wanted.byGeometry).flatMap(([type, count]) =>
          Array(count).fill(plain(type)),
        ),
      ),
    );
    expect(/Overlays/.test(layer.notes)).toBe(wanted.groundOverlays > 0);
    expect(/Network links/.test(layer.notes)).toBe(wanted.networkLinks > 0);
    expect(layer.content.icons !== undefined).toBe(
      wanted.embeddedImages > 0 && wanted.featureCount > 0,
    );
  });

  eachSample(['csv'], (path, wanted) =>
    withSample(path, async ({table}) => {
      const {latCol, lonCol, regionField, regionType, rowCount} = wanted;
      const placed = wanted.placed ?? wanted.rowsInIso3166;
      expect(table.columns).toEqual(wanted.columns);
      expect(table.suggested).toMatchObject(
        latCol ? {latCol, lonCol} : {regionField, regionType},
      );
      expect(await table.preview(table.suggested, tools)).toMatchObject({
        placed,
        failed: rowCount - placed,
      });
      const [layer] = await layersOf({table});
      expect(layer.featureCount).toBe(placed);
      expect(layer.extent).toEqual(
        wanted.extent ? near(wanted.extent) : expect.any(Array),
      );
      if (regionType === 'zip') {
        const lookUpZips = jest.fn(async () => []);
        await table.preview(
          {latCol: null, lonCol: null, regionField, regionType},
          {...tools, lookUpZips},
        );
        expect(lookUpZips).toHaveBeenCalledTimes(
          Math.ceil(wanted.distinctRegions / 50),
        );
        expect(new Set(lookUpZips.mock.calls.flat(2)).size).toBe(
          wanted.distinctRegions,
        );
      }
    }),
  );

  eachSample(
    ['czml'],
    async (path, {entityCount, timeRange, availableAt = {}, position}) => {
      const [layer] = await withSample(path, layersOf);
      expect(layer.featureCount).toBe(entityCount);
      expect(layer.timeRange).toEqual(timeRange && timeRange.map(Date.parse));
      for (const [time, count] of Object.entries(availableAt)) {
        // An entity with no availability always counts, even if it is hidden.
        const shown = layer.features.filter(
          feature =>
            !feature.properties.availableFrom ||
            shownAt(feature, Date.parse(time)).length > 0,
        );
        expect([time, shown.length]).toEqual([time, count]);
      }
      if (position) {
        const packets = JSON.parse(readFileSync(samplePath(path)));
        const [track] = positionOf(packets.find(({id}) => id === position.id));
        expect(track.at(Date.parse(position.time)).slice(0, 2)).toEqual(
          near([position.lon, position.lat]),
        );
      }
    },
  );

  eachSample(['model'], async (path, {gltfVersion}) => {
    const [{kind, content, facts, files}] = await withSample(path, layersOf);
    expect([kind, content.position, facts.format]).toEqual([
      'model3d',
      null,
      `glTF ${gltfVersion}`,
    ]);
    expect([...files.keys()]).toEqual([content.address]);
  });

  test('the 3D Tiles folder, zipped and as a lone tileset.json', async () => {
    const samples = samplesOf('tiles3d');
    const {extent} = samples.find(({path}) => path.endsWith('.json')).expect;
    const layer = await load(
      'city.zip',
      zipOf(
        Object.fromEntries(
          samples.map(({path}) => [path, readFileSync(samplePath(path))]),
        ),
      ),
    );
    expect(layer).toMatchObject({
      kind: 'tiles3d',
      extent: near(extent),
      notes: [],
      content: {address: 'tiles3d/tileset.json'},
    });
    expect([...layer.files.keys()]).toEqual(samples.map(({path}) => path));
    expect(await inspectFile(samplePath('tiles3d/tileset.json'))).toMatchObject(
      {
        extent: near(extent),
        notes: [expect.stringMatching(/missing.*\(5\).*parent.b3dm/)],
      },
    );
  });

  eachSample(['mbtiles'], (path, {tileCount, zoomRange, tile, ...wanted}) =>
    withSample(path, async ({drafts: [{content}]}, openDatabase) => {
      expect(await inspectFile(samplePath(path))).toMatchObject({
        tileCount,
        zoomRange,
        extent: near(wanted.metadataBounds),
      });
      expect(content.sourceLayers).toEqual(wanted.vectorLayers);
      if (tile) {
        const db = await openDatabase();
        expect(sha256(await readStoredTile(db, content.tiles, tile))).toBe(
          tile.sha256,
        );
        expect(
          await readStoredTile(db, content.tiles, wanted.absentTile),
        ).toBeNull();
      }
    }),
  );

  eachSample(['gpkg'], async (path, {tileTables, features}) => {
    // tileFiles.test.js has the tiles that are redrawn from another system.
    if (tileTables.some(({epsg}) => epsg !== 3857)) {
      return;
    }
    await withSample(path, async (contents, openDatabase) => {
      const layers = await layersOf(contents);
      const named = table => layers.find(({name}) => name === table);
      for (const {table, dataType, zoomRange, tile} of tileTables) {
        if (dataType === 'tiles') {
          const {tiles, minZoom, maxZoom} = named(table).content;
          expect([minZoom, maxZoom]).toEqual(zoomRange);
          expect(
            sha256(await readStoredTile(await openDatabase(), tiles, tile.xyz)),
          ).toBe(tile.sha256);
        } else {
          expect(layers[0].notes.join()).toContain(table);
        }
      }
      for (const [table, {featureCount, crs, extent}] of Object.entries(
        features?.layers ?? {},
      )) {
        expect(named(table)).toMatchObject(
          crs
            ? {featureCount, extent: near(extent)}
            : {
                featureCount,
                notes: [expect.stringContaining('no coordinate system')],
              },
        );
      }
      const undrawn = layers
        .flatMap(layer => layer.geometries)
        .filter(geometry => !geometry);
      expect(undrawn).toHaveLength(features?.withoutGeometry ?? 0);
    });
  });
});
