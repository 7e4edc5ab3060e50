lines:
  - id: G
    name: 烏日文心北屯線 | Wuriwenxin Beitun Line
    colour: '#84BD00'
    headways: metro
    routes:
      G-1: G0-G17
    stations: |
      G0 24.18913,120.70864 北屯總站 Beitun Main Station
      G3 24.18228,120.70729 舊社 Jiushe
      G4 24.18080,120.70145 松竹 Songzhu
      G5 24.17124,120.69329 四維國小 Sihwei Elementary School
      G6 24.17219,120.68486 文心崇德 Wenxin Chongde
      G7 24.17368,120.67059 文心中清 Wenxin Zhongqing
      G8 24.17141,120.66045 文華高中 Wenhua Senior High School
      G8a 24.16763,120.65367 文心櫻花 Wenxin Yinghua
      G9 24.16199,120.64903 市政府 Taichung City Hall
      G10 24.15311,120.64668 水安宮 Shui-an Temple
      G10a 24.14540,120.64660 文心森林公園 Wenxin Forest Park
      G11 24.14050,120.64660 南屯 Nantun
      G12 24.13260,120.64635 豐樂公園 Feng-le Park
      G13 24.11910,120.64760 大慶 Daqing
      G14 24.11450,120.64010 九張犁 Jiuzhangli
      G15 24.11104,120.63448 九德 Jiude
      G16 24.10890,120.62490 烏日 Wuri
      G17 24.11011,120.61405 高鐵臺中站 HSR Taichung Station
