/** Reloads queries after a write. Invalidating alone would keep a first load that predates it. */
export async function restartQueries(queryClient, queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
