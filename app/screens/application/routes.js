export const drawerRoutes = [];
export const stackRoutes = [];
