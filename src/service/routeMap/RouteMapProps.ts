import type {RouteDrawing} from '@data/models/route'

/** A route map fills its parent and draws at least one line. */
export interface RouteMapProps extends RouteDrawing {
  /** Allows panning and zooming. */
  isInteractive?: boolean
}
