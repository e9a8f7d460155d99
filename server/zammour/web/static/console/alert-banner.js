// Shows and sounds the oldest alert that no reviewer has taken.
const MAX_FAILED_POLLS = 3;
const TONE_FREQUENCIES_HZ = [880, 660, 880, 660];
const TONE_SECONDS = 0.18;

function playAlarm(audioContext) {
  if (audioContext.state !== "running") return;
  const { currentTime, destination } = audioContext;
  const oscillator = new OscillatorNode(audioContext, { type: "triangle" });
  TONE_FREQUENCIES_HZ.forEach((frequency, index) =>
    oscillator.frequency.setValueAtTime(frequency, currentTime + index * TONE_SECONDS),
  );
  oscillator.connect(destination);
  oscillator.start();
  oscillator.stop(currentTime + TONE_FREQUENCIES_HZ.length * TONE_SECONDS);
}

function fillBanner(banner, { title, details, takeUrl }) {
  const [titleElement, detailsElement] = banner.querySelector("p").children;
  // Screen readers would announce an unchanged title again.
  if (titleElement.textContent !== title) titleElement.textContent = title;
  detailsElement.textContent = details;
  banner.action = takeUrl;
}

function watchAlerts(banner) {
  const pageTitle = document.title;
  const audioContext = new AudioContext();
  let failedPollCount = 0;

  // A browser may keep a page silent until the reviewer has used it.
  document.addEventListener("click", () => audioContext.resume());
  document.addEventListener("keydown", () => audioContext.resume());

  const poller = new Worker(new URL("alert-poller.js", import.meta.url), { type: "module" });
  poller.addEventListener("message", ({ data }) => {
    failedPollCount = data ? 0 : failedPollCount + 1;
    document.getElementById("alert-outage").hidden = failedPollCount < MAX_FAILED_POLLS;
    for (const button of document.querySelectorAll("[data-enable-sound]")) {
      button.hidden = audioContext.state === "running";
    }
    if (data) {
      if (data.alert) fillBanner(banner, data.alert);
      banner.hidden = !data.alert;
      document.title = data.alert?.title ?? pageTitle;
    }
    if (!banner.hidden) playAlarm(audioContext);
  });
}

const alertBanner = document.getElementById("alert-banner");
if (alertBanner) watchAlerts(alertBanner);
