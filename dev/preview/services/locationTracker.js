export const LOCATION_TASK_NAME = "driver-location";
