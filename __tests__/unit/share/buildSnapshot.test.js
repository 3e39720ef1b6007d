const {snapshotSchema} = require('../../../models/snapshot');
const {buildSnapshot} = require('../../../services/share/buildSnapshot');
const {layer, mapState} = require('../../support/backend/fixtures');

const roads = layer();
const fires = layer({
  id: 'fires',
  timeField: 'year',
  facts: {
    ...roads.facts,
    fields: [{name: 'year', type: 'number', time: {unit: 'year'}}],
  },
});
const map = {
  mapState: {
    ...mapState,
    basemapId: 'roads',
    swipe: {left: 'fires', right: 'roads', pos: 0.3},
  },
  layers: [roads, fires],
  time: {layerId: 'fires', moment: Date.UTC(2021, 0)},
};

test('with every layer ticked, the server keeps the whole map and its time', () => {
  expect(snapshotSchema.parse(buildSnapshot(map, map.layers))).toEqual(map);
});

test('a layer that is left out takes with it whatever points at it', () => {
  expect(buildSnapshot(map, [])).toEqual({
    mapState: {
      ...mapState,
      basemapId: 'natural-earth',
      swipe: {left: null, right: null, pos: 0.3},
    },
    layers: [],
  });
});
