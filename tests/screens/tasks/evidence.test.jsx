import { screen } from "@testing-library/react-native";

import { getAnnouncements } from "../../support/announcements";
import { pressButton } from "../../support/interactions";
import { applyChange } from "../../support/renderApp";
import { createEvidenceFile } from "../../support/seed";
import { pickFiles, renderTaskDetail, setOffline } from "../../support/taskScreens";

const PDF = { fileName: "Report.pdf", mimeType: "application/pdf" };

const getServerFileNames = (team) =>
  [...team.api.getRecords(team.orgId).evidence.values()].map(({ fileName }) => fileName);

describe("adding evidence", () => {
  test.each(["Camera", "Photos", "Files"])("uploads a file from %s", async (label) => {
    const { team, device } = await renderTaskDetail();
    await pickFiles(device, label, {});
    expect(screen.getByLabelText("Uploaded")).toBeOnTheScreen();
    expect(getServerFileNames(team)).toEqual(["photo.jpg"]);
  });

  test("deletes the picker's copy of the file", async () => {
    const { device } = await renderTaskDetail();
    const file = device.createPickedFile();
    device.services.pickers.takePhoto.mockResolvedValueOnce({ status: "picked", files: [file] });
    await pressButton("Camera");
    expect(device.readFile(file.uri)).toBeUndefined();
  });

  test("queues a file offline and uploads it on reconnection", async () => {
    const { device } = await renderTaskDetail();
    await setOffline(device, true);
    await pickFiles(device, "Camera", {});
    expect(screen.getByText("Queued")).toBeOnTheScreen();
    await setOffline(device, false);
    expect(screen.getByLabelText("Uploaded")).toBeOnTheScreen();
  });

  test("keeps a file queued, with the reason, while storage is unavailable", async () => {
    const { device } = await renderTaskDetail();
    const data = { code: "storage_unavailable", message: "the storage directory is full" };
    // Without Retry-After, the backoff timer would fire outside act().
    const headers = { "retry-after": "3600" };
    device.intercept(({ path }, send) =>
      path.endsWith("/evidence") ? { status: 503, data, headers } : send(),
    );
    await pickFiles(device, "Camera", {});
    expect(screen.getByText("Queued")).toBeOnTheScreen();
    expect(screen.getByText(/The server has no room for this file/)).toBeOnTheScreen();
  });

  test("shows the progress of an upload", async () => {
    const { device } = await renderTaskDetail();
    device.intercept(({ path, config }, send) => {
      if (!path.endsWith("/evidence")) return send();
      config.onUploadProgress({ progress: 0.4 });
      return new Promise((resolve, reject) => config.signal.addEventListener("abort", reject));
    });
    await pickFiles(device, "Camera", {});
    expect(screen.getByLabelText("Uploading photo.jpg")).toHaveAccessibilityValue({ now: 40 });
  });

  test("names a file over the size limit and adds the others", async () => {
    const { team, device } = await renderTaskDetail();
    await pickFiles(device, "Files", { ...PDF, sizeBytes: 30 * 1024 * 1024 }, {});
    expect(screen.getByText("Report.pdf wasn't added")).toBeOnTheScreen();
    expect(
      screen.getByText("This file is over the 25 MB limit. Choose a smaller one."),
    ).toBeOnTheScreen();
    expect(getServerFileNames(team)).toEqual(["photo.jpg"]);
  });

  test("announces a refused file to screen readers", async () => {
    const { device } = await renderTaskDetail();
    await pickFiles(device, "Files", { ...PDF, sizeBytes: 0 });
    expect(getAnnouncements()).toContain(
      "Report.pdf wasn't added. This file is empty. Choose another.",
    );
  });

  test("names the limit of 20 files", async () => {
    await renderTaskDetail({ files: Array.from({ length: 20 }, () => createEvidenceFile()) });
    await pressButton("Files");
    expect(
      screen.getByText("A task can hold up to 20 files. Remove one to add another."),
    ).toBeOnTheScreen();
  });

  test("is not offered once the task is submitted", async () => {
    await renderTaskDetail({ status: "submitted" });
    expect(screen.getByText("Evidence can't change once a task is submitted.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Camera|Remove/ })).toBeNull();
  });
});

describe.each([
  ["Camera", "takePhoto", "Tickmark can't use the camera"],
  ["Photos", "pickPhotos", "Tickmark can't see your photos"],
])("a denied permission for %s", (label, pickerName, title) => {
  let device;

  beforeEach(async () => {
    ({ device } = await renderTaskDetail());
    device.services.pickers[pickerName].mockResolvedValue({ status: "denied", files: [] });
    await pressButton(label);
  });

  test("is explained with a link to Settings", async () => {
    expect(screen.getByText(title)).toBeOnTheScreen();
    await pressButton("Open Settings");
    expect(device.services.pickers.openSystemSettings).toHaveBeenCalled();
  });

  test("does not affect the Files picker", async () => {
    await pickFiles(device, "Files", PDF);
    expect(screen.getByLabelText("Uploaded")).toBeOnTheScreen();
  });
});

describe("a failed upload", () => {
  let context;

  beforeEach(async () => {
    context = await renderTaskDetail({ status: "in_progress", files: [createEvidenceFile()] });
    const { device } = context;
    await applyChange(() => device.setSwitches({ refusalStatus: 413 }));
    await pickFiles(device, "Files", PDF);
    await applyChange(() => device.setSwitches({ refusalStatus: null }));
    await pressButton("Submit for review");
  });

  test("blocks the submission and shows the reason", () => {
    expect(screen.getByText("Failed")).toBeOnTheScreen();
    expect(screen.getByText(/sent once you retry or remove the failed upload/)).toBeOnTheScreen();
    expect(context.getServerTask().status).toBe("in_progress");
  });

  test("is sent with the submission by Retry", async () => {
    await pressButton("Retry Report.pdf");
    expect(getServerFileNames(context.team)).toEqual(["Certificate.pdf", "Report.pdf"]);
    expect(context.getServerTask().status).toBe("submitted");
  });

  test("unblocks the submission when removed", async () => {
    await pressButton("Remove Report.pdf");
    expect(screen.getByText("• Submit “Calibrate the pipettes”")).toBeOnTheScreen();
    await pressButton("Remove");
    expect(getServerFileNames(context.team)).toEqual(["Certificate.pdf"]);
    expect(context.getServerTask().status).toBe("submitted");
  });
});

test("removes an uploaded file after a confirmation", async () => {
  const { team } = await renderTaskDetail({ files: [createEvidenceFile()] });
  await pressButton("Remove Certificate.pdf");
  await pressButton("Remove");
  expect(getServerFileNames(team)).toEqual([]);
});

describe("opening evidence", () => {
  const renderWithPhoto = () =>
    renderTaskDetail({ files: [createEvidenceFile("Log.png", "image/png")] });

  test("opens a document in the system's viewer", async () => {
    const { device } = await renderTaskDetail({ files: [createEvidenceFile()] });
    await pressButton(/^Certificate\.pdf/);
    expect(device.services.openFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: "Certificate.pdf", mimeType: "application/pdf" }),
    );
  });

  test("shows a network error for an uncached document while offline", async () => {
    const { device } = await renderTaskDetail({ files: [createEvidenceFile()] });
    await setOffline(device, true);
    await pressButton(/^Certificate\.pdf/);
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });

  test("shows a cached image in the app while offline", async () => {
    const { device } = await renderWithPhoto();
    await setOffline(device, true);
    await pressButton(/^Log\.png/);
    expect(screen.getByLabelText("Log.png")).toBeOnTheScreen();
  });

  test("loads an image that is not cached once the connection returns", async () => {
    const { device } = await renderWithPhoto();
    await setOffline(device, true);
    await device.purgeCacheDirectory();
    await pressButton(/^Log\.png/);
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    await setOffline(device, false);
    expect(screen.getByLabelText("Log.png")).toBeOnTheScreen();
  });

  test("replaces an open image that someone removes", async () => {
    const { team } = await renderWithPhoto();
    await pressButton(/^Log\.png/);
    const [evidenceId] = team.api.getRecords(team.orgId).evidence.keys();
    await applyChange(() => team.owner.request("DELETE", `/evidence/${evidenceId}`));
    expect(screen.getByText("This file was deleted")).toBeOnTheScreen();
  });
});
