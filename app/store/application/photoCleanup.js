import { sessionEnded } from "../core/sessionSlice";
import { selectApplication, selectLocalPhotos } from "./applicationSlice";

function selectIsSubmitted(state) {
  return selectApplication(state)?.state === "submitted";
}

export function registerPhotoCleanupListeners(startListening) {
  startListening({
    predicate: (_action, state, previousState) =>
      selectLocalPhotos(state) !== selectLocalPhotos(previousState),
    effect: (_action, { getState, getOriginalState, extra }) => {
      const localPhotos = selectLocalPhotos(getState());
      for (const [kind, { fileName }] of Object.entries(selectLocalPhotos(getOriginalState()))) {
        if (localPhotos[kind]?.fileName !== fileName) extra.services.photos.deletePhoto(fileName);
      }
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      sessionEnded.match(action) || (selectIsSubmitted(state) && !selectIsSubmitted(previousState)),
    effect: (_action, { extra }) => extra.services.photos.deleteAllPhotos(),
  });
}
