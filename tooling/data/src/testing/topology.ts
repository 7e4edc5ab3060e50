/** One square town around the corner that `at` counts from. */
export function townTopology(properties) {
  return {
    type: 'Topology',
    arcs: [
      [
        [121.49, 25.03],
        [121.506, 25.03],
        [121.506, 25.05],
        [121.49, 25.05],
        [121.49, 25.03],
      ],
    ],
    objects: {
      towns: {
        type: 'GeometryCollection',
        geometries: [{ type: 'Polygon', arcs: [[0]], properties }],
      },
    },
  };
}
