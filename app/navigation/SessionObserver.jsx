import { useGetConfigQuery, useGetProfileQuery } from "../api/generated/endpoints";

/** Keeps the profile and the server's settings current. */
export default function SessionObserver() {
  useGetProfileQuery();
  useGetConfigQuery();
  return null;
}
