import { useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export type Activity = Schemas['ActivityDetail'];
export type CalendarEvent = Schemas['CalendarEventDetail'];
export type Recognition = Schemas['RecognitionDetail'];
export type Audience = Schemas['RecognitionAudience'];

const ACTIVITY_TOPICS = ['activities', 'agenda'];

export function useActivities(is_past: boolean) {
  return usePagedQuery({
    queryKey: ['activities', { is_past }],
    fetchPage: (offset, signal) => api.get('/activities', { query: { is_past, offset }, signal }),
  });
}

export function useSaveActivity(activity_id: string) {
  return useApiMutation(
    (body: Schemas['ActivityInput']) =>
      api.put('/activities/{activity_id}', { path: { activity_id }, body }),
    ACTIVITY_TOPICS,
  );
}

export function useDeleteActivity(activity_id: string) {
  return useApiMutation(
    () => api.delete('/activities/{activity_id}', { path: { activity_id } }),
    ACTIVITY_TOPICS,
  );
}

export function useAgenda(from: string, to: string) {
  return useQuery({
    queryKey: ['agenda', from, to],
    queryFn: ({ signal }) => api.get('/calendar-events', { query: { from, to }, signal }),
  });
}

export function useSaveCalendarEvent(event_id: string) {
  return useApiMutation(
    (body: Schemas['CalendarEventInput']) =>
      api.put('/calendar-events/{event_id}', { path: { event_id }, body }),
    ['agenda'],
  );
}

export function useDeleteCalendarEvent(event_id: string) {
  return useApiMutation(
    () => api.delete('/calendar-events/{event_id}', { path: { event_id } }),
    ['agenda'],
  );
}

export function useRecognitions(audience?: Audience) {
  return usePagedQuery({
    queryKey: ['recognitions', 'list', { audience }],
    fetchPage: (offset, signal) =>
      api.get('/recognitions', { query: { audience, offset }, signal }),
  });
}

export function useRecognition(recognition_id: string) {
  return useQuery({
    queryKey: ['recognitions', 'detail', recognition_id],
    queryFn: ({ signal }) =>
      api.get('/recognitions/{recognition_id}', { path: { recognition_id }, signal }),
  });
}

export function useSaveRecognition(recognition_id: string) {
  return useApiMutation(
    (body: Schemas['RecognitionInput']) =>
      api.put('/recognitions/{recognition_id}', { path: { recognition_id }, body }),
    ['recognitions'],
  );
}

export function useDeleteRecognition(recognition_id: string) {
  return useApiMutation(
    () => api.delete('/recognitions/{recognition_id}', { path: { recognition_id } }),
    ['recognitions'],
  );
}
