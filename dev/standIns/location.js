export function createLocationStandIn(deviceState) {
    const getAccess = async () => deviceState.getState().locationAccess;
    const getPosition = async () => deviceState.getState().position ?? new Promise(() => {});
    return {
        isEnabled: async () => deviceState.getState().isLocationEnabled,
        getAccess,
        requestAccess: getAccess,
        measurePosition: getPosition,
        findRecentPosition: getPosition,
    };
}
