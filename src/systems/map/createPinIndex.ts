import type { Point } from '@domain/crop';
import type { Post } from '@domain/post';
import { range } from 'es-toolkit';
import Supercluster from 'supercluster';
import { MAX_ZOOM } from './camera';
import {
  type Bounds,
  getBoundsCenter,
  getEnclosingBounds,
  projectLocation,
  TILE_SIZE_PX,
  unprojectPoint,
} from './projection';

const CLUSTER_RADIUS_PX = 66;
/** Smaller than the default, which makes the neighbor searches of clustering cheaper. */
const INDEX_NODE_SIZE = 12;

export interface Pin extends Point {
  key: string;
  /** The pin's first post in the order of the index. */
  cover: Post;
  postCount: number;
  /** Null for a single post. */
  clusterId: number | null;
  /** The zoom at which the pin splits; null if its posts share a point even at `MAX_ZOOM`. */
  expansionZoom: number | null;
}

export interface PinIndex {
  postCount: number;
  /** Null when no post has a location. */
  bounds: Bounds | null;
  /** Returns the pins in `bounds`, once for each copy of the world. */
  listPins(bounds: Bounds, zoom: number): Pin[];
  listPosts(pin: Pin): Post[];
}

export function getPostBounds(posts: Post[]): Bounds | null {
  return getEnclosingBounds(
    posts.flatMap(({ location }) => (location ? projectLocation(location) : []))
  );
}

/** Clusters the posts that have a location. */
export function createPinIndex(posts: Post[]): PinIndex {
  const postBounds = getPostBounds(posts);
  // Supercluster never joins points across its antimeridian, so that is moved away from the posts.
  const shiftX = postBounds ? getBoundsCenter(postBounds).x - 0.5 : 0;

  const features = posts.flatMap(({ location }, postIndex) => {
    if (!location) return [];
    const { x, y } = projectLocation(location);
    const { lng, lat } = unprojectPoint({ x: (x - shiftX + 2) % 1, y });
    const geometry = { type: 'Point' as const, coordinates: [lng, lat] };
    return { type: 'Feature' as const, geometry, properties: { postIndex } };
  });
  const clusters = new Supercluster<{ postIndex: number }, { postIndex: number }>({
    radius: CLUSTER_RADIUS_PX,
    extent: TILE_SIZE_PX,
    maxZoom: MAX_ZOOM,
    nodeSize: INDEX_NODE_SIZE,
    reduce(cluster, { postIndex }) {
      cluster.postIndex = Math.min(cluster.postIndex, postIndex);
    },
  }).load(features);

  function listWorldPins(bounds: Bounds, zoom: number, worldIndex: number): Pin[] {
    const offsetX = shiftX + worldIndex;
    const northWest = unprojectPoint({ x: Math.max(0, bounds.left - offsetX), y: bounds.top });
    const southEast = unprojectPoint({ x: Math.min(1, bounds.right - offsetX), y: bounds.bottom });
    return clusters
      .getClusters([northWest.lng, southEast.lat, southEast.lng, northWest.lat], zoom)
      .flatMap(({ geometry, properties }) => {
        const cover = posts[properties.postIndex];
        if (!cover) return [];
        const [lng = 0, lat = 0] = geometry.coordinates;
        const { x, y } = projectLocation({ lng, lat });
        const cluster = 'cluster' in properties ? properties : null;
        const expansionZoom = cluster && clusters.getClusterExpansionZoom(cluster.cluster_id);
        return {
          x: x + offsetX,
          y,
          key: `${worldIndex}/${cover.id}`,
          cover,
          postCount: cluster?.point_count ?? 1,
          clusterId: cluster?.cluster_id ?? null,
          expansionZoom: expansionZoom !== null && expansionZoom <= MAX_ZOOM ? expansionZoom : null,
        };
      });
  }

  return {
    postCount: features.length,
    bounds: postBounds,
    listPins: (bounds, zoom) =>
      range(Math.floor(bounds.left - shiftX), Math.ceil(bounds.right - shiftX)).flatMap(
        (worldIndex) => listWorldPins(bounds, zoom, worldIndex)
      ),
    listPosts({ clusterId, cover }) {
      if (clusterId === null) return [cover];
      return clusters
        .getLeaves(clusterId, Infinity)
        .map(({ properties }) => properties.postIndex)
        .sort((first, second) => first - second)
        .flatMap((postIndex) => posts[postIndex] ?? []);
    },
  };
}
