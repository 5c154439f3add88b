import "./src/providers/openAtLaunch";
import "expo-router/entry";
