export interface FloorServices {}

export const deviceFloorServices: FloorServices = {};
