import { FlashList } from "@shopify/flash-list";
import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import ListCell from "../../src/components/ListCell";

const createList = (data, Cell) => (
  <FlashList
    data={data}
    renderItem={({ item }) => <Text>{item}</Text>}
    CellRendererComponent={Cell}
  />
);

const findLayoutHandler = (node) => node.props.onLayout ?? findLayoutHandler(node.parent);

/** Returns a function that sends a layout event to a cell that has since been removed. */
async function renderRemovedCell(Cell) {
  render(createList(["First", "Second"], Cell));
  const handleLayout = findLayoutHandler(await screen.findByText("Second"));
  screen.rerender(createList(["First"], Cell));
  return () => handleLayout({ nativeEvent: { layout: { width: 390, height: 44 } } });
}

test("ignores the layout event of a cell whose index no longer exists", async () => {
  expect(await renderRemovedCell(ListCell)).not.toThrow();
});

// When this fails after a FlashList upgrade, delete ListCell.
test("is still needed, because FlashList's default cell throws", async () => {
  expect(await renderRemovedCell(undefined)).toThrow("not enough layouts");
});
