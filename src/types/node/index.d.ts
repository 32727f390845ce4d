// Deliberately empty. The typings of @exodus/bytes reference "node", which would
// make Node's globals type-check in the app. `typeRoots` resolves it here instead.
export {};
