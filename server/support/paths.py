from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
