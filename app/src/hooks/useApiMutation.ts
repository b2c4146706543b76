import { useMutation, useQueryClient } from '@tanstack/react-query';

/**
 * A write that refetches every query whose key starts with one of `topics`. It stays pending until
 * the visible ones have reloaded, so a list already shows the change when the form closes.
 */
export function useApiMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
  topics: string[],
) {
  const queryClient = useQueryClient();
  const invalidateTopics = () =>
    Promise.all(topics.map((topic) => queryClient.invalidateQueries({ queryKey: [topic] })));

  return useMutation({
    mutationFn,
    onSuccess: invalidateTopics,
    // A refusal usually means that the screen is out of date.
    onError: (error) => void (error.isPermanent && invalidateTopics()),
  });
}
