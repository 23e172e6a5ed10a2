export const FAVORITE_REDUCERS = {
  favoriteToggled: ({ favorites }, { algorithmId, timestamp }) => ({
    favorites: favorites.some((favorite) => favorite.algorithmId === algorithmId)
      ? favorites.filter((favorite) => favorite.algorithmId !== algorithmId)
      : [...favorites, { algorithmId, createdAt: timestamp }],
  }),
};
